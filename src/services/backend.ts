type Backend = typeof import('./firebase/sdk')

let loading: Promise<Backend> | undefined

/** Firebase is larger than the rest of the first screen together, so it loads beside it instead of before it. */
export function backend(): Promise<Backend> {
  return (loading ??= import('./firebase/sdk'))
}
