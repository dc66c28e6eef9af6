import { IonicVue } from '@ionic/vue'
import { createPinia } from 'pinia'
import { createApp } from 'vue'
import '@/components/theme/index.css'
import { drawKeptRowsFirst } from '@/composables/data/keptRows'
import { useAccount } from '@/composables/session/useAccount'
import { useLanguage } from '@/composables/session/useLanguage'
import { router } from '@/pages/router'
import { reportUncaughtErrors } from '@/services/crashReports'
import App from './App.vue'

const app = createApp(App)
  .use(createPinia())
  .use(IonicVue, { mode: 'md', focusManagerPriority: ['heading'] })

// In production Vue only logs a component's error; this makes it uncaught, like any other.
app.config.errorHandler = (error) => reportError(error)
reportUncaughtErrors()

drawKeptRowsFirst(location.pathname + location.search)
// Both read only this device's storage.
void Promise.all([useAccount().start(), useLanguage().start()]).then(() => app.use(router).mount('#app'))
