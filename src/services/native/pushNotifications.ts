import { PushNotifications } from '@capacitor/push-notifications'

interface Registration {
  ask: boolean
  onToken: (token: string) => void
  onOpen: (link: string) => void
}

export async function register({ ask, onToken, onOpen }: Registration): Promise<'granted' | 'denied' | 'prompt'> {
  const { receive } = await (ask ? PushNotifications.requestPermissions() : PushNotifications.checkPermissions())
  if (receive !== 'granted') return receive === 'denied' ? 'denied' : 'prompt'

  await PushNotifications.removeAllListeners()
  await PushNotifications.addListener('registration', ({ value }) => onToken(value))
  // The plugin holds back the tap that launched the app until this listener is there.
  await PushNotifications.addListener('pushNotificationActionPerformed', ({ notification }) => {
    const link: unknown = notification.data?.link
    if (typeof link === 'string') onOpen(link)
  })
  await PushNotifications.register()
  return 'granted'
}

export async function unregister(): Promise<void> {
  await Promise.all([PushNotifications.removeAllDeliveredNotifications(), PushNotifications.unregister()])
}
