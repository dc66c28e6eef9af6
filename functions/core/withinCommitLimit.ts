import { GrpcStatus } from 'firebase-admin/firestore'

/**
 * Firestore takes 10 MiB in one transaction, and counts the documents and index entries that it changes. That depends
 * on how long the names are and how full the search shards, so `change` is given fewer items until it fits.
 */
export async function withinCommitLimit<Result>(
  count: number,
  change: (count: number) => Promise<Result>,
): Promise<Result> {
  try {
    return await change(count)
  } catch (error) {
    if (count <= 1 || (error as { code?: unknown }).code !== GrpcStatus.INVALID_ARGUMENT) throw error
    return withinCommitLimit(Math.ceil(count / 2), change)
  }
}
