import { footstepsOutline } from 'ionicons/icons'
import type { RouteRecordRaw } from 'vue-router'

export const routes: RouteRecordRaw[] = [
  {
    path: '/audit',
    component: () => import('./AuditPage.vue'),
    meta: {
      title: { en: 'Audit trail', zh: '审计日志' },
      roles: ['auditor', 'org_admin'],
      nav: { icon: footstepsOutline, place: 'main', group: 'manage', order: 70 },
    },
  },
]
