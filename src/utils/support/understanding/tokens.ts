import { distance } from 'fastest-levenshtein'

/** Stand-ins for a word or character that training never saw. Many of them suggest a question about something else. */
export const STRANGE_WORD = '?'
export const STRANGE_HAN = '？'

// A question's topic shows early; the cap keeps the longest message as quick as an ordinary one.
const MAX_TOKENS = 120
const MAX_WORD_LETTERS = 24

export function isHan(token: string): boolean {
  return token === STRANGE_HAN || /^\p{sc=Han}/u.test(token)
}

/** Latin words and single Chinese characters, with every number or code as "0". */
export function tokenize(text: string): string[] {
  const plain = text.normalize('NFKC').toLowerCase().replace(/['’]/g, '')
  const tokens = plain.match(/\p{sc=Han}|[a-z]*-?\d[a-z\d.-]*|(?:(?!\p{sc=Han})\p{L})+/gu) ?? []
  return tokens.slice(0, MAX_TOKENS).map((token) => (/\d/.test(token) ? '0' : token.slice(0, MAX_WORD_LETTERS)))
}

export interface Vocabulary {
  known: ReadonlySet<string>
  /** The help desk's own words, commonest first. Only these are offered as corrections. */
  spellings: readonly string[]
}

const sortedLetters = (word: string): string => [...word].sort().join('')

function isSlipOf(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false
  const edits = distance(typed, word)
  if (edits === 1) return typed.length >= 4 && word.length >= 4
  return edits === 2 && (typed.length >= 9 || sortedLetters(typed) === sortedLetters(word))
}

function splitRunTogether(typed: string, { spellings }: Vocabulary): string[] | undefined {
  const first = spellings.find((word) => typed.startsWith(word) && spellings.includes(typed.slice(word.length)))
  return first ? [first, typed.slice(first.length)] : undefined
}

/** Mends "cancle" and "myorder". Whatever else is unknown stays as typed. */
export function respell(tokens: readonly string[], vocabulary: Vocabulary): string[] {
  return tokens.flatMap((token) => {
    if (vocabulary.known.has(token) || isHan(token)) return token
    return vocabulary.spellings.find((word) => isSlipOf(token, word)) ?? splitRunTogether(token, vocabulary) ?? token
  })
}
