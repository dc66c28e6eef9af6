import { defineText } from './text'

export const shellText = defineText('shell', {
  appName: { en: 'Enterprise Procurement', zh: '企业采购' },
  navigation: { en: 'Main', zh: '主导航' },
  skip: { en: 'Skip to the page', zh: '跳到页面内容' },
  offline: { en: 'Offline', zh: '离线' },
  offlineHint: { en: 'Showing saved data', zh: '正在显示已保存的数据' },
  updateReady: { en: 'A new version is ready', zh: '新版本已就绪' },
  update: { en: 'Update', zh: '立即更新' },
  starting: { en: 'Starting…', zh: '正在启动…' },
  buy: { en: 'Buy', zh: '采购' },
  work: { en: 'Work', zh: '工作台' },
  finance: { en: 'Finance', zh: '财务' },
  manage: { en: 'Manage', zh: '管理' },
  me: { en: 'Me', zh: '我的' },
})
