import { StatusBar, Style } from '@capacitor/status-bar'

/** Only the style is set: from Android 16 the bar has no colour of its own, and the page shows through. */
export function matchStatusBarTo(ground: 'dark' | 'light'): Promise<void> {
  return StatusBar.setStyle({ style: ground === 'dark' ? Style.Dark : Style.Light })
}
