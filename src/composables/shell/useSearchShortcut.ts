import { onKeyStroke } from '@vueuse/core'
import { useRouter } from 'vue-router'
import { useSession } from '../session/useSession'

const searchBox = (): HTMLElement | null =>
  document.querySelector('ion-router-outlet > :not(.ion-page-hidden) input[type=search]')

/** The slash key goes to the page's search box or, on a page with none, to the catalogue's on Home. */
export function useSearchShortcut(): void {
  const router = useRouter()
  const session = useSession()

  async function searchFromHome(): Promise<void> {
    // Ionic announces this on the entering page alone, and moves the focus to its heading straight afterwards.
    addEventListener('ionViewDidEnter', () => requestAnimationFrame(() => searchBox()?.focus()), {
      capture: true,
      once: true,
    })
    await router.push('/home')
  }

  onKeyStroke('/', (event) => {
    const isTyping = (event.target as Element).closest('input, textarea, select, dialog')
    if (isTyping || event.ctrlKey || event.metaKey || event.altKey) return
    const box = searchBox()
    if (!box && !session.hasRole('buyer')) return
    event.preventDefault()
    if (box) box.focus()
    else void searchFromHome()
  })
}
