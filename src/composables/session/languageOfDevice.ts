import { deviceLocale } from '@/services/device'
import { DEVICE_PREFERENCES, readPreference } from '@/services/preferences'
import type { Locale } from '@/utils/model/stored'

/** The one last used here, or else the system's. */
export async function languageOfDevice(): Promise<Locale> {
  return (await readPreference<Locale>(DEVICE_PREFERENCES.locale)) ?? deviceLocale()
}
