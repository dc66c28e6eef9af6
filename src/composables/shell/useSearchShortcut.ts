import { onKeyStroke } from '@vueuse/core'
import { useRouter } from 'vue-router'
import { useSession } from '../session/useSession'

/** The slash key goes to the page's search box or, on a page with none, to the catalogue's. */
export function useSearchShortcut(): void {
  const router = useRouter()
  const session = useSession()
  onKeyStroke('/', (event) => {
    const isTyping = (event.target as Element).closest('input, textarea, select, dialog')
    if (isTyping || event.ctrlKey || event.metaKey || event.altKey) return
    const box = document.querySelector<HTMLElement>('ion-router-outlet > :not(.ion-page-hidden) input[type=search]')
    if (!box && !session.hasRole('buyer')) return
    event.preventDefault()
    if (box) box.focus()
    else void router.push('/search')
  })
}
