import { existsSync, mkdirSync, readdirSync, renameSync } from 'node:fs'
import { join } from 'node:path'
import pLimit from 'p-limit'
import { exportEmulators } from '../emulators/hub'
import { removeFolder } from '../scratch'
import { dataFolder } from './settings'

const KEPT = 2

const snapshotPath = (name: number | 'incoming'): string => join(dataFolder(), 'snapshots', String(name))

function snapshotNumbers(): number[] {
  const folder = join(dataFolder(), 'snapshots')
  const names = existsSync(folder) ? readdirSync(folder) : []
  return names
    .map(Number)
    .filter(Number.isInteger)
    .sort((a, b) => b - a)
}

export function latestSnapshot(): string | undefined {
  return snapshotNumbers().map(snapshotPath)[0]
}

/** A snapshot gets its number by one rename, once it is whole, so being killed at any moment leaves the last one sound. */
async function writeSnapshot(hubPort: number): Promise<void> {
  const incoming = snapshotPath('incoming')
  removeFolder(incoming)
  mkdirSync(incoming, { recursive: true })
  await exportEmulators(hubPort, incoming)
  renameSync(incoming, snapshotPath((snapshotNumbers()[0] ?? 0) + 1))
  snapshotNumbers().slice(KEPT).map(snapshotPath).forEach(removeFolder)
}

const oneAtATime = pLimit(1)

export function saveSnapshot(hubPort: number): Promise<void> {
  return oneAtATime(writeSnapshot, hubPort)
}
