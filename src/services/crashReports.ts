import { isNative } from './platform'

const plugin = (): Promise<typeof import('./native/crashlytics')> => import('./native/crashlytics')

// Crashlytics throws on the web. A report that fails is dropped, or it would be reported in turn.

/** Crashlytics catches native crashes by itself, but no JavaScript error. */
export function reportUncaughtErrors(): void {
  if (!isNative()) return
  const record = (error: unknown): void =>
    void plugin()
      .then(({ recordError }) => recordError(error))
      .catch(() => null)
  addEventListener('error', (event) => record(event.error ?? event.message))
  addEventListener('unhandledrejection', (event) => record(event.reason))
}

export async function attributeCrashesTo(uid: string | null): Promise<void> {
  if (isNative())
    await plugin()
      .then(({ setUser }) => setUser(uid ?? ''))
      .catch(() => null)
}
