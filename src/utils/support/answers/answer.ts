import { botText } from '../../locales/bot'
import { topicText } from '../../locales/botTopics'
import type { TextArea } from '../../locales/text'
import { inBothLanguages, translate } from '../../locales/translate'
import type { Locale, Localized } from '../../model/stored'
import type { ChatButton } from '../../model/support'
import type { HelpTopic } from '../topics'

export interface Answer {
  lines: Localized[]
  buttons: ChatButton[]
}

type Values = Record<string, string | number | Localized>

export function localized(wordingIn: (locale: Locale) => string): Localized {
  return { zh: wordingIn('zh'), en: wordingIn('en') }
}

/** Words an area's messages in both languages, with values that may themselves differ by language. */
export function speakerOf<Key extends string>(area: TextArea<Key>): (key: Key, values?: Values) => Localized {
  return (key, values = {}) =>
    localized((locale) => {
      const own = Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'object' ? value[locale] : value,
      ])
      return translate(area, locale, key, Object.fromEntries(own))
    })
}

export const say = speakerOf(botText)

export function listOf(names: readonly (string | Localized)[], type: 'conjunction' | 'disjunction'): Localized {
  return localized((locale) =>
    new Intl.ListFormat(locale, { type }).format(names.map((name) => (typeof name === 'string' ? name : name[locale]))),
  )
}

export function sentences(parts: readonly Localized[]): Localized {
  return localized((locale) => parts.map((part) => part[locale]).join(locale === 'zh' ? '' : ' '))
}

export function topicButton(topic: HelpTopic, orderId: string | null = null): ChatButton {
  return topic === 'agent'
    ? { kind: 'agent' }
    : { kind: 'ask', topic, orderId, label: inBothLanguages(topicText, topic) }
}

export function linkButton(label: Parameters<typeof say>[0], path: string, values?: Values): ChatButton {
  return { kind: 'link', label: say(label, values), path }
}
