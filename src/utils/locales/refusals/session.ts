export const sessionRefusals = {
  offline: { en: 'You are offline. Try again when you are back online.', zh: '当前处于离线状态，请联网后再试。' },
  in_progress: { en: 'This is being done. Wait a moment.', zh: '正在处理，请稍候。' },
  sign_in_failed: { en: 'Sign-in failed, try again', zh: '登录失败，请重试' },
  file_not_saved: {
    en: 'The file could not be saved. Free some space and try again.',
    zh: '文件未能保存，请清理存储空间后重试。',
  },
}
