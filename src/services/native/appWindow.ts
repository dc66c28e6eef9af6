import { App } from '@capacitor/app'

/** Android only, as is the back button that leads here. */
export function leaveApp(): Promise<void> {
  return App.minimizeApp()
}
