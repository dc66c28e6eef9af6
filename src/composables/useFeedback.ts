import type { Refusal } from '@/utils/callables/refusal'

export interface Feedback {
  toast: (message: string | Refusal, options?: { action?: { label: string; to: string } }) => void
}

let presenter: Feedback

/** Composables cannot import components, so the shell hands in the parts that draw. */
export function presentFeedbackWith(next: Feedback): void {
  presenter = next
}

export function useFeedback(): Feedback {
  return { toast: (message, options) => presenter.toast(message, options) }
}
