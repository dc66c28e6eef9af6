import { functionsUrl } from './emulators/environment.ts'
import { startEmulators, type Suite } from './emulators/suite.ts'
import { freePort } from './ports.ts'
import { scratchFolder } from './scratch.ts'
import { buildApp } from './webApp.ts'
import { serveFolder } from './webServer.ts'

/** Runs `work` against empty Firestore and Auth emulators, with the project's rules. Handlers run in this process. */
export async function withFirestoreEmulator<T>(work: () => Promise<T>): Promise<T> {
  const suite = await startEmulators({ only: ['firestore', 'auth'] })
  try {
    return await Promise.race([work(), suite.crashed])
  } finally {
    await suite.stop()
  }
}

/** Starts the whole product, empty and on free ports, until the command ends. */
export async function startScratchStack(onLog?: (line: string) => void): Promise<Suite & { url: string }> {
  const ports = { auth: await freePort(), firestore: await freePort(), functions: await freePort() }
  const app = scratchFolder()
  const [suite] = await Promise.all([
    startEmulators({ only: ['firestore', 'auth', 'functions'], ports, onLog }),
    buildApp(app, ports),
  ])
  process.env.PROCUREMENT_FUNCTIONS_URL = functionsUrl(ports.functions)
  process.env.PROCUREMENT_HUB_PORT = String(suite.ports.hub)
  return { ...suite, url: await serveFolder(app, await freePort()) }
}
