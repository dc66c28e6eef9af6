import { tableText } from '../locales/tables'
import type { TextArea } from '../locales/text'
import { translate } from '../locales/translate'
import type { Locale, Localized } from '../model/stored'

export type ProblemCode = keyof typeof tableText.messages
export type ProblemParams = Record<string, string | number | Localized>

/** A message in both languages, whose values may themselves differ by language. */
export function worded<Key extends string>(
  area: TextArea<Key>,
  key: NoInfer<Key>,
  params: ProblemParams = {},
): Localized {
  const wordedIn = (locale: Locale): string => {
    const values = Object.entries(params).map(([name, value]) => [
      name,
      typeof value === 'object' ? value[locale] : value,
    ])
    return translate(area, locale, key, Object.fromEntries(values))
  }
  return { zh: wordedIn('zh'), en: wordedIn('en') }
}

const QUOTED_CHARACTERS = 60

/** Someone's text, short enough to quote in a message. */
export function shortened(text: string): string {
  return text.length > QUOTED_CHARACTERS ? `${text.slice(0, QUOTED_CHARACTERS).replace(/[\ud800-\udbff]$/, '')}…` : text
}

export function listed(labels: readonly Localized[]): Localized {
  return { zh: labels.map((label) => label.zh).join('、'), en: labels.map((label) => label.en).join(', ') }
}

/** Stops the reading of a file, or of one row. */
export class Unreadable extends Error {
  constructor(readonly reason: Localized) {
    super(reason.en)
  }
}

export function unreadable(code: ProblemCode, params: ProblemParams = {}): never {
  throw new Unreadable(worded(tableText, code, params))
}
