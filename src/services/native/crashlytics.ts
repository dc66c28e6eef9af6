import { FirebaseCrashlytics } from '@capacitor-firebase/crashlytics'

export function recordError(error: unknown): Promise<void> {
  // WebKit's stack leaves out the message.
  const message = error instanceof Error ? `${error.name}: ${error.message}\n${error.stack}` : String(error)
  return FirebaseCrashlytics.recordException({ message })
}

export function setUser(userId: string): Promise<void> {
  return FirebaseCrashlytics.setUserId({ userId })
}
