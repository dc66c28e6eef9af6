import { computed, getCurrentInstance, hasInjectionContext, inject, type Ref } from 'vue'
import { matchedRouteKey, useRoute } from 'vue-router'

const ALWAYS = computed(() => true)

/**
 * Whether the page that holds the calling component is the one on screen; true in a store or in the shell.
 * Ionic's own hooks reach only a page's root component, so this finds the page by its key in the outlet.
 */
export function usePageVisible(): Readonly<Ref<boolean>> {
  if (!hasInjectionContext() || !inject(matchedRouteKey, null)) return ALWAYS
  let page = getCurrentInstance()
  while (page && page.parent?.type.name !== 'IonRouterOutlet') page = page.parent
  if (!page) return ALWAYS

  const route = useRoute()
  const path = page.vnode.key
  return computed(() => route.path === path)
}
