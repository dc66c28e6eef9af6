import { GrpcStatus } from 'firebase-admin/firestore'
import type { CloudFunction } from 'firebase-functions'
import { onDocumentCreated, type FirestoreEvent, type QueryDocumentSnapshot } from 'firebase-functions/firestore'
import * as logger from 'firebase-functions/logger'

/** Firestore's answers that a later try can improve on. FAILED_PRECONDITION is an index that is still being built. */
const PASSING: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.CANCELLED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAUTHENTICATED,
  GrpcStatus.UNAVAILABLE,
  GrpcStatus.UNKNOWN,
]

export function mayPass(error: unknown): boolean {
  const { code, message = '' } = error as { code?: unknown; message?: string }
  // A transaction that sat idle is reported as a bad argument.
  return PASSING.includes(code) || /transaction has expired/.test(message)
}

/**
 * A trigger that is tried again after a passing failure. Any other is logged and dropped, since Cloud Functions would
 * repeat it for a day. `work` must be safe to repeat.
 */
export function onCreated<Document>(
  document: string,
  work: (created: Document) => Promise<unknown>,
): CloudFunction<FirestoreEvent<QueryDocumentSnapshot | undefined>> {
  return onDocumentCreated({ document, retry: true }, async ({ data }) => {
    try {
      if (data) await work(data.data() as Document)
    } catch (error) {
      if (mayPass(error)) throw error
      logger.error(`The trigger for ${data?.ref.path} failed, and is not tried again`, error)
    }
  })
}
