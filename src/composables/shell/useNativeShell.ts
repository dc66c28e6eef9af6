import { useBackButton, useIonRouter } from '@ionic/vue'
import { usePreferredDark } from '@vueuse/core'
import { watch, watchEffect } from 'vue'
import { useRoute } from 'vue-router'
import { attributeCrashesTo } from '@/services/crashReports'
import { isNative } from '@/services/platform'
import { useAccount } from '../session/useAccount'
import { useConnection } from '../session/useConnection'
import { keyboardOpen } from './deviceState'

/** Just above Ionic's own handler, which goes back in history, and below any open dialog's. */
const BACK_BUTTON_PRIORITY = 1

/** Status bar, keyboard, back button and crash reports. Does nothing on the web. */
export function useNativeShell(): void {
  if (!isNative()) return
  const account = useAccount()
  const route = useRoute()
  const ionRouter = useIonRouter()
  const darkMode = usePreferredDark()
  const { online } = useConnection()

  watchEffect(() => {
    const underMasthead = account.status !== 'ready' || (route.path === '/home' && online.value)
    const ground = darkMode.value || underMasthead ? 'dark' : 'light'
    void import('@/services/native/statusBar').then(({ matchStatusBarTo }) => matchStatusBarTo(ground))
  })

  void import('@/services/native/keyboard').then(({ watchKeyboard }) =>
    watchKeyboard((open) => (keyboardOpen.value = open)),
  )

  useBackButton(BACK_BUTTON_PRIORITY, (goBack) => {
    if (account.status === 'ready' && ionRouter.canGoBack()) goBack()
    else void import('@/services/native/appWindow').then(({ leaveApp }) => leaveApp())
  })

  watch(() => account.identity?.uid ?? null, attributeCrashesTo)
}
