import { nextTick } from 'vue'

/** Brings the first field in error to the middle of the screen, so that its message shows too. */
export async function focusFirstError(within: Element | null | undefined): Promise<void> {
  await nextTick()
  const field = within?.querySelector<HTMLElement>('[aria-invalid="true"]')
  field?.focus({ preventScroll: true })
  field?.scrollIntoView({ block: 'center' })
}
