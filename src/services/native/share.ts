import { Share } from '@capacitor/share'

export async function shareFile(uri: string, title: string): Promise<void> {
  try {
    await Share.share({ title, dialogTitle: title, files: [uri] })
  } catch (error) {
    // The plugin reports a dismissed sheet as the error "Share canceled".
    if (!/cancel/i.test((error as Error).message)) throw error
  }
}
