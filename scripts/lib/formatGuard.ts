import { DATA_FORMAT_VERSION } from '@/utils/model/stored'
import { database } from '../../functions/core/database'

/** An older release would misread newer data, and then write over it. */
export function requireKnownFormat(version: number, what: string): void {
  if (version <= DATA_FORMAT_VERSION) return
  throw new Error(
    `${what} is from a newer release (format ${version}; this one reads up to ${DATA_FORMAT_VERSION}). Update first. Nothing was changed.`,
  )
}

export async function requireKnownStoredFormat(): Promise<void> {
  const { docs } = await database().collection('enterprises').orderBy('formatVersion', 'desc').limit(1).get()
  for (const enterprise of docs) requireKnownFormat(enterprise.get('formatVersion'), 'The stored data')
}
