import { constants } from 'node:os'
import { commandLineOf, parentOf } from './processes'

const WATCH_MS = 500

/** Calls back, with an exit code, on Ctrl-C, on a request to end, and when the npm that started this has been killed. */
export function onInterruption(callback: (exitCode: number) => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => callback(128 + constants.signals[signal]))
  }
  // A closed terminal or pipe must not cut the clean-up short.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {})

  const line = lineUpToNpm()
  setInterval(() => {
    if (line.slice(1).some((parent, index) => parentOf(line[index]!) !== parent)) callback(1)
  }, WATCH_MS).unref()
}

/** This process and its ancestors as far as npm, which passes no signal on through its shell. Empty without npm. */
function lineUpToNpm(): number[] {
  const line = [process.pid]
  for (let pid = parentOf(process.pid); pid && line.length <= 3; pid = parentOf(pid)) {
    line.push(pid)
    if (commandLineOf(pid)?.startsWith('npm')) return line
  }
  return []
}
