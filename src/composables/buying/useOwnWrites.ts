import { writeDocuments } from '@/services/database'
import type { Write } from '@/utils/plans/plan'
import { useFeedback } from '../useFeedback'

/** Writes to the buyer's own documents. They show at once, also offline; if the server refuses them, a toast says so. */
export function useOwnWrites(): (...writes: Write[]) => Promise<void> {
  const { toast } = useFeedback()
  return (...writes) => writeDocuments(writes).catch(() => toast({ reason: 'not_allowed' }))
}
