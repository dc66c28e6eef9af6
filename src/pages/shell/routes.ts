import type { RouteRecordRaw } from 'vue-router'

const DeadEndPage = (): Promise<unknown> => import('./DeadEndPage.vue')

export const routes: RouteRecordRaw[] = [
  // Never shown: it leads to the person's first tab as soon as they are known.
  { path: '/', component: { render: () => null } },
  { path: '/no-access', component: DeadEndPage, props: { cause: 'noAccess' } },
  { path: '/:unknown(.*)', component: DeadEndPage, props: { cause: 'notFound' } },
]
