import { computed, ref, shallowRef, type Ref } from 'vue'
import { getDocument } from '@/services/database'
import { DEVICE_PREFERENCES, readPreference, writePreference } from '@/services/preferences'
import type { LoadState } from '@/utils/data/query'
import type { SignInOption } from '@/utils/model/people'
import { useListeners } from '../data/useListeners'

export interface CompanyChoice {
  company: Readonly<Ref<SignInOption | null>>
  /** `empty` on an installation with no enterprise yet. */
  state: Readonly<Ref<LoadState>>
  hasOthers: Readonly<Ref<boolean>>
  /** Resolves to whether a company has this code, and rejects when that cannot be found out. */
  choose: (code: string) => Promise<boolean>
  forget: () => void
  retry: () => void
}

/** Whose sign-in service to use: the link's `?company=`, the one remembered, or the only one there is. */
export function useCompanyChoice(): CompanyChoice {
  const chosen = shallowRef<SignInOption | null>(null)
  const recalling = ref(true)
  // Two are enough to tell "one" from "several".
  const some = useListeners<SignInOption>(
    () => [{ collection: 'signInOptions', limit: 2 }],
    () => null,
  )
  const hasOthers = computed(() => some.items.value.length > 1)
  const only = computed(() => (hasOthers.value || some.fromCache.value ? null : (some.items.value[0] ?? null)))

  async function choose(typed: string): Promise<boolean> {
    const code = typed.normalize('NFKC').trim().toLowerCase()
    chosen.value = /^[a-z0-9][\w-]*$/.test(code) ? await getDocument<SignInOption>(`signInOptions/${code}`) : null
    if (chosen.value) await writePreference(DEVICE_PREFERENCES.companyCode, code)
    return chosen.value !== null
  }

  async function recall(): Promise<void> {
    const linked = new URLSearchParams(location.search).get('company')
    const code = linked ?? (await readPreference<string>(DEVICE_PREFERENCES.companyCode))
    if (code) await choose(code).catch(() => false)
    recalling.value = false
  }
  void recall()

  return {
    company: computed(() => chosen.value ?? only.value),
    state: computed(() => (chosen.value ? 'ready' : recalling.value ? 'loading' : some.state.value)),
    hasOthers,
    choose,
    forget: () => (chosen.value = null),
    retry: some.retry,
  }
}
