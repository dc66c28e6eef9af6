import { test as base, expect, type Page, type WebError } from '@playwright/test'
import { createWorld } from '../../support/world'
import { signInOn } from './signIn'

export { expect }

type Person = { id: string; enterpriseId: string }

interface Fixtures {
  /** `test.use({ worldOptions: { locale: 'zh' } })` */
  worldOptions: Parameters<typeof createWorld>[0]
  /** An enterprise for this test alone. */
  world: Awaited<ReturnType<typeof createWorld>>
  signIn: (user: Person, path?: string) => Promise<void>
  /** Another person in another browser. */
  openAs: (user: Person, path?: string) => Promise<Page>
  /** The taps and clicks on `page`. */
  taps: { readonly count: number; reset: () => void }
  pageErrors: string[]
}

const TAP = 'test: tap'

const describe = (event: WebError) => event.error().stack || String(event.error())

export const test = base.extend<Fixtures>({
  // Installing it downloads the whole app, which only the offline tests need.
  serviceWorkers: 'block',
  worldOptions: [{}, { option: true }],
  world: async ({ worldOptions }, use) => use(await createWorld(worldOptions)),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = []
      context.on('weberror', (event) => errors.push(describe(event)))
      await use(errors)
      expect(errors, 'uncaught errors in the page').toEqual([])
    },
    { auto: true },
  ],

  signIn: ({ page }, use) => use((user, path) => signInOn(page, user, path)),

  async openAs({ browser, pageErrors }, use) {
    const opened = []
    await use(async (user, path) => {
      const context = await browser.newContext()
      opened.push(context)
      context.on('weberror', (event) => pageErrors.push(describe(event)))
      const page = await context.newPage()
      await signInOn(page, user, path)
      return page
    })
    await Promise.all(opened.map((context) => context.close()))
  },

  async taps({ page }, use) {
    let count = 0
    page.on('console', (message) => message.text() === TAP && count++)
    // Counted on the way down, because a label turns one tap into two clicks.
    await page.addInitScript((tap) => addEventListener('pointerdown', () => console.debug(tap), true), TAP)
    await use({
      get count() {
        return count
      },
      reset: () => (count = 0),
    })
  },
})

/** Waits until the service worker holds the whole app. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated')
}
