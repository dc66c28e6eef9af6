import { printOrShare, saveFile } from '@/services/files'
import { useFeedback } from './useFeedback'

export interface Files {
  printOrShare: (html: string, fileName: string) => Promise<void>
  saveFile: (blob: Blob, fileName: string) => Promise<void>
}

export function useFiles(): Files {
  const { toast } = useFeedback()
  const report = (): void => toast({ reason: 'file_not_saved' })
  return {
    printOrShare: (html, fileName) => printOrShare(html, fileName).catch(report),
    saveFile: (blob, fileName) => saveFile(blob, fileName).catch(report),
  }
}
