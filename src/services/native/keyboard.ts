import { Keyboard } from '@capacitor/keyboard'
import { platformName } from '../platform'

export async function watchKeyboard(onChange: (open: boolean) => void): Promise<void> {
  await Keyboard.addListener('keyboardWillShow', () => onChange(true))
  await Keyboard.addListener('keyboardWillHide', () => onChange(false))
  // An iPhone's number pad has no key that closes it; this bar's Done does.
  if (platformName() === 'ios') await Keyboard.setAccessoryBarVisible({ isVisible: true })
}
