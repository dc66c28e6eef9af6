import { requireDeployConfig } from './deployConfig.ts'
import { useEmulators } from './emulators/environment.ts'
import { startEmulators } from './emulators/suite.ts'
import { atExit } from './exit.ts'
import { ownLocalData, updateOwner } from './local/owner.ts'
import { latestSnapshot, saveSnapshot } from './local/snapshots.ts'

/**
 * Points the Admin SDK at the installation, for the rest of a `runCommand`: with `firebase`, the deployed project;
 * otherwise the running `npm start`, or its data, which is saved when the command ends.
 */
export async function connectToBackend({ firebase = false }: { firebase?: boolean } = {}): Promise<void> {
  await (firebase ? useDeployedProject() : useLocalData())
}

function useDeployedProject(): void {
  const { projectId } = requireDeployConfig().firebase
  Object.assign(process.env, { GCLOUD_PROJECT: projectId, FIREBASE_CONFIG: JSON.stringify({ projectId }) })
}

async function useLocalData(): Promise<void> {
  const serving = await ownLocalData()
  if (serving) return useEmulators(serving.ports)
  const { ports } = await startEmulators({
    only: ['firestore', 'auth'],
    importFrom: latestSnapshot(),
    onWorkspace: (workspace) => updateOwner({ workspace }),
  })
  atExit(() => saveSnapshot(ports.hub))
}
