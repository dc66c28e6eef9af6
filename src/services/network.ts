import { Network } from '@capacitor/network'

/** Reports the present state, then each change. */
export async function watchNetwork(onChange: (connected: boolean) => void): Promise<void> {
  await Network.addListener('networkStatusChange', ({ connected }) => onChange(connected))
  onChange((await Network.getStatus()).connected)
}
