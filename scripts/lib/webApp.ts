import type { EmulatorName } from './emulators/workspace'
import { packageBin, runNode } from './processes'

/** Builds the app into `folder`: for production, or for the emulators on `ports`. */
export async function buildApp(folder: string, ports?: Record<EmulatorName, number>): Promise<void> {
  const emulators = ports && {
    VITE_EMULATOR_AUTH_PORT: String(ports.auth),
    VITE_EMULATOR_FIRESTORE_PORT: String(ports.firestore),
    VITE_EMULATOR_FUNCTIONS_PORT: String(ports.functions),
  }
  const mode = ports ? 'emulator' : 'production'
  const { ok, output } = await runNode(
    [packageBin('vite'), 'build', '--mode', mode, '--outDir', folder, '--emptyOutDir', '--logLevel', 'error'],
    { quiet: true, env: { NODE_ENV: 'production', ...emulators } },
  )
  if (!ok) throw new Error(`The app did not build:\n${output}`)
}
