import { describe, expect, it } from 'vitest'

const modules = import.meta.glob(['./**/*.ts', '!**/*.test.ts'], { eager: true })
const areas = Object.values(modules)
  .flatMap((module) => Object.values(module))
  .filter((exported) => exported?.messages)
const messages = areas.flatMap(({ name, messages }) =>
  Object.entries(messages).map(([key, wording]) => ({ id: `${name}.${key}`, ...wording })),
)

const HAN = /\p{Script=Han}/u
const PLACEHOLDER = /\{[^}]*\}/g
/** English may say "one" where Chinese gives the figure, so its last, plural, form is the one compared. */
const placeholdersOf = (text) => [...new Set(text.split('|').at(-1).match(PLACEHOLDER))].sort().join()
/** Chinese counts the first of a list among "the rest", so it takes another figure. */
const COUNTED_OTHERWISE = ['notices.moreGoods']

describe('every message', () => {
  it('is found', () => expect(messages.length).toBeGreaterThan(1000))

  it.each([
    ['has both languages', ({ en, zh }) => en.trim() && zh.trim()],
    [
      'takes the same values in both',
      ({ id, en, zh }) => COUNTED_OTHERWISE.includes(id) || placeholdersOf(en) === placeholdersOf(zh),
    ],
    ['is Chinese in Chinese', ({ zh }) => HAN.test(zh) || !/[a-z]/i.test(zh.replace(PLACEHOLDER, ''))],
    ['has no Chinese in its English', ({ en }) => !HAN.test(en)],
    ['has Chinese punctuation after Chinese words', ({ zh }) => !/\p{Script=Han}[,.;:?!()]/u.test(zh)],
  ])('%s', (_, holds) => expect(messages.filter((message) => !holds(message))).toEqual([]))
})
