import type { InjectionKey } from 'vue'

/** Provided by the shell: where Back leads from a page that names no way back of its own. */
export const DEFAULT_BACK: InjectionKey<(path: string) => string | undefined> = Symbol('default back')
