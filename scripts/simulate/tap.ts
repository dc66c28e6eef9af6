import { AsyncLocalStorage } from 'node:async_hooks'
import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore'
import { database } from '../../functions/core/database'

class InjectedFailure extends Error {}

/** Tries again after an injected failure, as the app and Firestore's triggers do. Any other error is a finding. */
export function untilThrough<Result>(work: () => Promise<Result>): Promise<Result> {
  return work().catch((error: unknown) =>
    error instanceof InjectedFailure ? untilThrough(work) : Promise.reject(error),
  )
}

export interface Breakage {
  /** `rerun` is what contention does: the work is thrown away and the same function runs again. */
  kind: 'before_commit' | 'after_commit' | 'rerun'
  /** How many of the request's transactions go through first. */
  spared: number
  struck: boolean
}

export interface CommittedWrite {
  op: 'create' | 'set' | 'update' | 'delete'
  path: string
  data: DocumentData
}

/** Code run inside this meets that breakage, or else the request that waits behind it in a queue does. */
export const breakages = new AsyncLocalStorage<Breakage>()

function recordWrites(transaction: Transaction, writes: CommittedWrite[]): void {
  for (const op of ['create', 'set', 'update'] as const) {
    const write = Object.getPrototypeOf(transaction)[op].bind(transaction)
    transaction[op] = ((reference: DocumentReference, data: DocumentData, ...merge: unknown[]) => {
      if (merge.length === 0) writes.push({ op, path: reference.path, data })
      return write(reference, data, ...merge)
    }) as never
  }
  const remove = Object.getPrototypeOf(transaction).delete.bind(transaction)
  transaction.delete = (reference) => {
    writes.push({ op: 'delete', path: reference.path, data: {} })
    return remove(reference)
  }
}

/** Sits between the handlers and Firestore, to break transactions and to see what they commit. Returns its undoing. */
export function tapTransactions(onCommit: (write: CommittedWrite) => void): () => void {
  const firestore = database()
  const run = firestore.runTransaction.bind(firestore)

  firestore.runTransaction = async (work, options) => {
    const breakage = breakages.getStore()
    const strikes = breakage && !breakage.struck && breakage.spared-- === 0 ? breakage : null
    const fail = (): never => {
      strikes!.struck = true
      throw new InjectedFailure()
    }
    if (strikes && strikes.kind !== 'after_commit') {
      await run((transaction) => work(transaction).then(fail), options).catch((error: unknown) => {
        if (strikes.kind !== 'rerun' || !(error instanceof InjectedFailure)) throw error
      })
    }

    let writes: CommittedWrite[] = []
    const result = await run((transaction) => {
      recordWrites(transaction, (writes = []))
      return work(transaction)
    }, options)
    writes.forEach(onCommit)
    return strikes?.kind === 'after_commit' ? fail() : result
  }
  return () => Reflect.deleteProperty(firestore, 'runTransaction')
}
