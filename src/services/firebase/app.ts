import { initializeApp } from 'firebase/app'
import { browserLocalPersistence, connectAuthEmulator, indexedDBLocalPersistence, initializeAuth } from 'firebase/auth'
import { backendConfig } from '../config'
import { isNative } from '../platform'
import { startWithoutNetwork } from './startWithoutNetwork'

export const app = initializeApp(backendConfig!.options)

export const auth = startWithoutNetwork(() => {
  // No redirect resolver here: it loads a Google frame, which slows every start and hangs in a WebView.
  const started = initializeAuth(app, { persistence: isNative() ? indexedDBLocalPersistence : browserLocalPersistence })
  if (import.meta.env.MODE === 'emulator') {
    const address = `http://127.0.0.1:${import.meta.env.VITE_EMULATOR_AUTH_PORT}`
    connectAuthEmulator(started, address, { disableWarnings: true })
  }
  return started
})
