import { isNative } from './platform'

/** Long enough for the browser to have started reading the file. */
const DOWNLOAD_GRACE_MS = 60_000

let printFrame: HTMLIFrameElement | undefined

function print(html: string): void {
  // The frame stays until the next print, because not every browser blocks while its dialog is open.
  printFrame?.remove()
  const frame = (printFrame = document.createElement('iframe'))
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals')
  frame.setAttribute('aria-hidden', 'true')
  frame.tabIndex = -1
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0'
  frame.srcdoc = html
  frame.addEventListener('load', () => frame.contentWindow?.print(), { once: true })
  document.body.append(frame)
}

function download(blob: Blob, fileName: string): void {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName })
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS)
}

/** A download on the web; the share sheet on a phone. */
export async function saveFile(blob: Blob, fileName: string): Promise<void> {
  const safeName = fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, '_')
  if (!isNative()) return download(blob, safeName)
  const [{ writeTemporaryFile }, { shareFile }] = await Promise.all([
    import('./native/filesystem'),
    import('./native/share'),
  ])
  await shareFile(await writeTemporaryFile(blob, safeName), safeName)
}

/** The print dialog on the web; on a phone the share sheet, which offers printing. */
export async function printOrShare(html: string, fileName: string): Promise<void> {
  if (isNative()) await saveFile(new Blob([html], { type: 'text/html' }), fileName)
  else print(html)
}
