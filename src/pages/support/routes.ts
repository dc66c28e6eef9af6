import { chatbubblesOutline, headsetOutline } from 'ionicons/icons'
import type { RouteRecordRaw } from 'vue-router'

const DESK_TITLE = { en: 'Agent desk', zh: '客服工作台' }

export const routes: RouteRecordRaw[] = [
  {
    path: '/support',
    component: () => import('./ChatPage.vue'),
    meta: {
      title: { en: 'Customer service', zh: '客户服务' },
      hideTabs: true,
      nav: { icon: chatbubblesOutline, place: 'workbench', group: 'me', order: 90 },
    },
  },
  {
    path: '/desk',
    component: () => import('./DeskPage.vue'),
    meta: {
      title: DESK_TITLE,
      roles: ['agent'],
      nav: {
        icon: headsetOutline,
        place: 'main',
        group: 'work',
        order: 62,
        badge: () => import('@/composables/support/useDeskStore').then((module) => module.useDeskBadge),
      },
    },
  },
  {
    path: '/desk/:sessionId',
    component: () => import('./DeskChatPage.vue'),
    props: true,
    meta: { title: DESK_TITLE, roles: ['agent'], hideTabs: true },
  },
]
