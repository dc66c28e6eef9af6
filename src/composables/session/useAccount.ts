import { defineStore } from 'pinia'
import { ref, shallowRef } from 'vue'
import { backend } from '@/services/backend'
import { call } from '@/services/callables'
import { backendConfig } from '@/services/config'
import type { Identity } from '@/services/firebase/auth'
import { erasePersonalDataAndRestart } from '@/services/personalData'
import { readPreference, writePreference } from '@/services/preferences'
import { stopPush } from '@/services/push'
import type { Refusal } from '@/utils/callables/refusal'
import type { Enterprise, User } from '@/utils/model/people'
import { startConnection } from './useConnection'
import { watchProfile } from './watchProfile'

export type AccountStatus =
  'loading' | 'unconfigured' | 'signed_out' | 'no_profile' | 'deactivated' | 'failed' | 'ready'

interface Profile {
  user: User
  enterprise: Enterprise
}

/** Whose data this device holds. With the profile, the first screen can draw before Firebase has loaded. */
interface Remembered {
  uid: string
  profile: Profile | null
}

const REMEMBERED = 'session'

/** Who is signed in, and whether they may come in. Screens behind the sign-in use `useSession`. */
export const useAccount = defineStore('account', () => {
  const status = ref<AccountStatus>(backendConfig ? 'loading' : 'unconfigured')
  const identity = shallowRef<Identity | null>(null)
  const profile = shallowRef<Profile | null>(null)
  /** Why an invitation could not be claimed, when there is more to say than that there is none. */
  const claimRefusal = shallowRef<Refusal | null>(null)
  let ownerOfData: string | undefined
  let stopProfile: (() => void) | undefined
  let leaving = false

  function remember(uid: string, known: Profile | null): void {
    ownerOfData = uid
    void writePreference(REMEMBERED, { uid, profile: known } satisfies Remembered)
  }

  function onProfile(user: User, enterprise: Enterprise): void {
    const next = { user, enterprise }
    if (JSON.stringify(next) !== JSON.stringify(profile.value)) profile.value = next
    status.value = 'ready'
    remember(user.id, next)
  }

  async function claimInvitation(): Promise<void> {
    const outcome = await call('claimInvitation', {})
    // On success the profile's listener takes over.
    if (outcome.ok || status.value !== 'loading') return
    claimRefusal.value = outcome.refusal.reason === 'no_profile' ? null : outcome.refusal
    status.value = outcome.refusal.reason === 'retry' ? 'failed' : 'no_profile'
  }

  function loadProfile(): void {
    const { uid } = identity.value!
    let claimed = false
    stopProfile?.()
    if (status.value !== 'ready') status.value = 'loading'
    stopProfile = watchProfile(uid, {
      onProfile,
      onProblem(problem) {
        // A remembered profile still serves when the cache has none.
        if (problem === 'failed' && status.value === 'ready') return
        remember(uid, null)
        if (problem !== 'no_profile' || claimed) return void (status.value = problem)
        claimed = true
        status.value = 'loading'
        void claimInvitation()
      },
    })
  }

  async function leave(path: string, endSession?: () => Promise<void>): Promise<void> {
    leaving = true
    stopProfile?.()
    status.value = 'loading'
    // First, because deleting the token's document needs the session.
    if (ownerOfData) await stopPush(ownerOfData)
    await endSession?.()
    await erasePersonalDataAndRestart(path)
  }

  function onIdentity(next: Identity | null): void {
    if (leaving) return
    if (ownerOfData && ownerOfData !== next?.uid) {
      // The token died, or another tab signed out.
      return void leave(location.pathname + location.search)
    }
    identity.value = next
    if (!next) return void (status.value = 'signed_out')
    remember(next.uid, profile.value)
    loadProfile()
  }

  async function start(): Promise<void> {
    if (!backendConfig) return
    const loading = backend()
    startConnection()
    const remembered = await readPreference<Remembered>(REMEMBERED)
    ownerOfData = remembered?.uid
    profile.value = remembered?.profile ?? null
    if (profile.value) status.value = 'ready'
    loading.then(
      ({ auth }) => auth.watchIdentity(onIdentity),
      () => (status.value = 'failed'),
    )
  }

  function retry(): void {
    if (identity.value) loadProfile()
    else location.reload()
  }

  const signOut = (): Promise<void> => leave('/', async () => (await backend()).auth.forgetIdentity())

  return { status, identity, profile, claimRefusal, start, retry, signOut }
})
