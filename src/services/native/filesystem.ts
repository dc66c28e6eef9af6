import { Directory, Filesystem } from '@capacitor/filesystem'

const FOLDER = 'shared'

function base64Of(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve((reader.result as string).split(',').at(-1)!)
    reader.onerror = () => reject(reader.error)
    reader.readAsDataURL(blob)
  })
}

/** Returns the file's URI. The cache is the one folder that Android lets the share sheet read by default. */
export async function writeTemporaryFile(blob: Blob, fileName: string): Promise<string> {
  const file = { path: `${FOLDER}/${fileName}`, directory: Directory.Cache, recursive: true }
  return (await Filesystem.writeFile({ ...file, data: await base64Of(blob) })).uri
}

export function eraseTemporaryFiles(): Promise<void> {
  return Filesystem.rmdir({ path: FOLDER, directory: Directory.Cache, recursive: true })
}
