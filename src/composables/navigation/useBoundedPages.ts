import { inject, onScopeDispose } from 'vue'
import { useRouter } from 'vue-router'

const MAX_KEPT_PAGES = 8

interface KeptPage {
  ionPageElement?: HTMLElement
}

interface ViewStacks {
  getViewStack: (outletId: string) => KeptPage[] | undefined
  remove: (page: KeptPage, outletId: string) => void
}

/**
 * Ionic keeps every page that was left by going forward or to another tab, so a day's work would fill the memory.
 * This drops the oldest; going back to one builds it again.
 */
export function useBoundedPages(outletId: () => string | undefined): void {
  const stacks = inject<ViewStacks>('viewStacks')!
  const stop = useRouter().afterEach(() => {
    const id = outletId()
    if (!id) return
    const pages = stacks.getViewStack(id) ?? []
    const hidden = pages.filter((page) => page.ionPageElement?.classList.contains('ion-page-hidden') ?? true)
    for (const page of hidden.slice(0, -MAX_KEPT_PAGES)) stacks.remove(page, id)
  })
  onScopeDispose(stop)
}
