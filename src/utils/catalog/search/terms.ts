import { findCodes } from '../text/codes'
import { normalize } from '../text/normalize'
import { tokenize, type Token } from '../text/tokens'
import type { SearchText } from './entries'

/** What a term does in a product's text. In "Oak Shelf in White for Closets", shelf is the head and closet a target. */
export const Role = { head: 0, main: 1, detail: 2, target: 3, aside: 4, fact: 5 } as const
export type Role = (typeof Role)[keyof typeof Role]

/** A product's terms in reading order, with '' between phrases. */
export interface Reading {
  terms: string[]
  roles: Role[]
}

export const STOP_WORDS = new Set('a an and at by for from in of on or per the to w with without x 的'.split(' '))

const OPENS_TARGET = new Set(['for', 'fit', 'compatible', 'replace'])
const OPENS_DETAIL = new Set(['in', 'with', 'w', 'without', 'featuring', 'including', 'include'])
/** "Faucet Kit" is a faucet, and "Shelf Unit" a shelf. */
const WEAK_HEADS = new Set(
  'kit set pack system unit assembly combo only bundle discontinued tool piece case 装 套 款 型'.split(' '),
)
const HAN_HEAD_CHARACTERS = 2

/** "2 in. x 4 in. x 8 ft." has the sides 2x4 and 4x8. */
export function sidesAt(tokens: readonly Token[], index: number): [Token, Token] | null {
  const [first, times, second] = [tokens[index], tokens[index + 1], tokens[index + 2]]
  return first?.kind === 'number' && times?.kind === 'times' && second?.kind === 'number' ? [first, second] : null
}

/** Measures, sizes and model numbers, each as one term. */
function factsOf(text: string, tokens: readonly Token[]): string[] {
  const facts = findCodes(text, tokens).map((code) => code.text)
  tokens.forEach(({ text: amount, unit }, index) => {
    if (unit) facts.push(amount + unit.symbol)
    const sides = sidesAt(tokens, index)
    if (sides) facts.push(`${sides[0].text}x${sides[1].text}`)
  })
  return facts
}

function roleOpenedBy(text: string, token: Token, role: Role): Role {
  if (token.kind === 'han')
    return /^(适用|适配|兼容)/.test(text.slice(token.start, token.start + 2)) ? Role.target : role
  if (token.kind === 'break') return role === Role.main ? Role.detail : role
  // Not "Walk-In Tub" or "3-in-1".
  if (token.kind !== 'word' || text[token.start - 1] === '-' || text[token.end] === '-') return role
  if (OPENS_TARGET.has(token.text)) return Role.target
  return OPENS_DETAIL.has(token.text) && role === Role.main ? Role.detail : role
}

/** The last noun of the main phrase names the goods, in English and in Chinese. */
function markHead({ terms, roles }: Reading, nouns: number[]): void {
  for (let marked = 0, next = nouns.length - 1; next >= 0 && marked < HAN_HEAD_CHARACTERS; next--) {
    const position = nouns[next]!
    roles[position] = Role.head
    if (!WEAK_HEADS.has(terms[position]!)) marked += terms[position]!.length
  }
}

function read(reading: Reading, written: string, opening: Role): void {
  const text = normalize(written)
  const tokens = tokenize(text)
  const nouns: number[] = []
  let role = opening
  tokens.forEach((token, index) => {
    // A name that opens with "(New)" or a brand in brackets has not reached its main phrase yet.
    if (nouns.length > (token.kind === 'break' ? 2 : 0)) role = roleOpenedBy(text, token, role)
    if (token.kind === 'times' || STOP_WORDS.has(token.text)) return
    const besideNumber = tokens[index - 1]?.end === token.start && tokens[index - 1]?.kind === 'number'
    const isNoun =
      token.kind === 'han' ||
      (token.kind === 'word' && token.text.length > 1 && !besideNumber && !/\d/.test(text[token.end] ?? ''))
    if (role === Role.main && isNoun) nouns.push(reading.terms.length)
    reading.terms.push(token.kind === 'break' ? '' : token.text)
    reading.roles.push(role)
  })
  markHead(reading, nouns)
  for (const term of ['', ...factsOf(text, tokens), '']) {
    reading.terms.push(term)
    reading.roles.push(Role.fact)
  }
}

export function readProduct({ name, nameEn, codes, details }: SearchText): Reading {
  const reading: Reading = { terms: [], roles: [] }
  read(reading, name, Role.main)
  if (nameEn) read(reading, nameEn, Role.main)
  if (codes) read(reading, codes, Role.fact)
  if (details) read(reading, details, Role.aside)
  return reading
}
