import { parseArgs } from 'node:util'
import { jobs } from '../functions/jobs'
import { withoutTriggers } from './lib/emulators/hub'
import { startEmulators } from './lib/emulators/suite'
import { atExit } from './lib/exit'
import { requireKnownStoredFormat } from './lib/formatGuard'
import { announceServing, ownLocalDataAlone, recordWorkspace } from './lib/local/owner'
import { repeat } from './lib/local/repeat'
import { dataFolder, localPort } from './lib/local/settings'
import { latestSnapshot, saveSnapshot } from './lib/local/snapshots'
import { runCommand } from './lib/report'
import { scratchFolder } from './lib/scratch'
import { buildApp } from './lib/webApp'
import { serveFolder } from './lib/webServer'

const SAVE_EVERY_MS = 20_000
const HOUR_MS = 3_600_000

const demo = (): Promise<typeof import('./demo/seedDemo')> => import('./demo/seedDemo')

function showServerErrors(line: string): void {
  if (/"severity":"ERROR"|Your function was killed/.test(line)) console.error(line)
}

runCommand(async () => {
  const { values } = parseArgs({ options: { empty: { type: 'boolean' } } })
  await ownLocalDataAlone()
  const appPort = await localPort('app')
  const ports = {
    auth: await localPort('auth'),
    firestore: await localPort('firestore'),
    functions: await localPort('functions'),
  }
  const importFrom = latestSnapshot()

  console.log('Starting the Firebase emulators and building the app…')
  const app = scratchFolder()
  const startBackend = async (): ReturnType<typeof startEmulators> => {
    const only = ['firestore', 'auth', 'functions'] as const
    const suite = await startEmulators({
      only,
      ports,
      importFrom,
      onWorkspace: recordWorkspace,
      onLog: showServerErrors,
    })
    await requireKnownStoredFormat()
    // Nothing is saved before the demo is whole, so a first start that is cut short begins again.
    if (!importFrom && !values.empty) {
      console.log('Adding the demo enterprise…')
      await withoutTriggers(suite.ports.hub, (await demo()).seedDemo)
    }
    return suite
  }
  const [suite] = await Promise.all([startBackend(), buildApp(app, ports)])

  await saveSnapshot(suite.ports.hub)
  atExit(async () => {
    await saveSnapshot(suite.ports.hub)
    console.log('\nSaved. Stopping the emulators.')
  })
  repeat('Saving', SAVE_EVERY_MS, () => saveSnapshot(suite.ports.hub))
  // The emulator has no scheduler. A nightly job is safe to repeat, and a laptop is seldom awake at night.
  repeat('A scheduled job', HOUR_MS, async () => {
    await (await demo()).ensureCurrentDemoBudgets()
    for (const job of Object.values(jobs)) await job(Date.now())
  })

  const url = await serveFolder(app, appPort)
  announceServing({ url, ports: suite.ports })
  if (importFrom && values.empty) console.log('--empty applies to a first start only; the saved data was kept.')
  else if (values.empty) console.log('There is no enterprise yet. Add yours with: npm run create-enterprise')
  console.log(`\nEnterprise Procurement is at ${url}\nData is kept in ${dataFolder()}. Ctrl-C saves it and stops.`)
  await suite.crashed
})
