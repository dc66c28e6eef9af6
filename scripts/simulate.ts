import { parseArgs } from 'node:util'
import { report, runCommand } from './lib/report'
import { withFirestoreEmulator } from './lib/stack'
import { simulate } from './simulate/simulation'

const MAX_STEPS = 1_000_000

function wholeNumber(option: string, text: string, min: number, max: number): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text)
  throw new Error(`--${option} takes a whole number from ${min} to ${max}, not "${text}".`)
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      steps: { type: 'string', default: '2000' },
      out: { type: 'string' },
    },
  })
  const seed = wholeNumber('seed', values.seed, 0, Number.MAX_SAFE_INTEGER)
  const steps = wholeNumber('steps', values.steps, 1, MAX_STEPS)
  const result = await withFirestoreEmulator(() => simulate(seed, steps))
  const { faultsInjected, violations } = result
  report(values.out, result, () =>
    [
      `Seed ${seed}: ${steps} steps, ${faultsInjected} faults injected, ${violations.length} violations.`,
      ...violations,
    ].join('\n'),
  )
  if (violations.length > 0) process.exitCode = 1
})
