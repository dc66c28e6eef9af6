import type { User } from '../model/people'

const MAX_KEYWORD_LETTERS = 20
const MAX_NAME_PARTS = 6

/** Letters and digits only, without accents, so that "Zoë O'Neil" is found as "zoe oneil". */
function lettersOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .match(/[\p{L}\p{N}]/gu) ?? []
  )
}

/** The one keyword that finds what was typed. Empty when there is nothing to search for. */
export function searchKeyword(text: string): string {
  return lettersOf(text).slice(0, MAX_KEYWORD_LETTERS).join('')
}

/** Every beginning of the address, and of the name from each word or Chinese character on. */
export function personKeywords({ name, email }: Pick<User, 'name' | 'email'>): string[] {
  const parts = name.match(/\p{sc=Han}|[^\s\p{sc=Han}-]+/gu) ?? []
  const tails = parts.slice(0, MAX_NAME_PARTS).map((_, index) => parts.slice(index).join(''))
  const beginnings = [...tails, email].flatMap((text) => {
    const letters = [...searchKeyword(text)]
    return letters.map((_, index) => letters.slice(0, index + 1).join(''))
  })
  return [...new Set(beginnings)]
}
