import { packageBin, runNode } from './lib/processes.ts'
import { runCommand } from './lib/report.ts'
import { withFirestoreEmulator } from './lib/stack.ts'

runCommand(async () => {
  const vitest = [packageBin('vitest'), 'run', '--project', 'server', ...process.argv.slice(2)]
  const { ok } = await withFirestoreEmulator(() => runNode(vitest))
  if (!ok) process.exitCode = 1
})
