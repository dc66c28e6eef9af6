import { Device } from '@capacitor/device'
import type { Locale } from '@/utils/model/stored'

export async function deviceLocale(): Promise<Locale> {
  const { value } = await Device.getLanguageCode()
  return value.startsWith('zh') ? 'zh' : 'en'
}
