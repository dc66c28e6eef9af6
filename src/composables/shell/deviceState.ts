import { ref, shallowRef } from 'vue'

/** Known only in the native shells. */
export const keyboardOpen = ref(false)

/** Once a new release has been downloaded, the function that switches to it. */
export const pendingUpdate = shallowRef<(() => void) | null>(null)

/** Whether any screen has had an answer to its reads since the app started. */
export const firstDataShown = ref(false)
