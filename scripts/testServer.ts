import { requireIndexes } from './lib/indexes/requireIndexes'
import { packageBin, runNode } from './lib/processes'
import { runCommand } from './lib/report'
import { withFirestoreEmulator } from './lib/stack'

runCommand(async () => {
  const vitest = [packageBin('vitest'), 'run', '--project', 'server', ...process.argv.slice(2)]
  await withFirestoreEmulator(async () => {
    if (!(await runNode(vitest)).ok) process.exitCode = 1
    await requireIndexes()
  })
})
