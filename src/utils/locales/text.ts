import type { Locale, Localized } from '../model/stored'

/** One area's wording. A screen imports the areas that it shows, so each loads with its screen. */
export interface TextArea<Key extends string = string> {
  name: string
  messages: Record<Key, Localized>
}

export type TextParams = Record<string, string | number>

/** Messages are in vue-i18n's syntax: `{name}` for a value, `one | many` chosen by the `count` value. */
export function defineText<Key extends string>(name: string, messages: Record<Key, Localized>): TextArea<Key> {
  return { name, messages }
}

export function messagesIn<Key extends string>(area: TextArea<Key>, locale: Locale): Record<Key, string> {
  const entries = Object.entries<Localized>(area.messages).map(([key, wording]) => [key, wording[locale]])
  return Object.fromEntries(entries) as Record<Key, string>
}
