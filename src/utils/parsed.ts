/** What typed text turned out to mean, or the cause of its not being understood. */
export type Parsed<Value, Cause extends string> = { ok: true; value: Value } | { ok: false; cause: Cause }
