import { distance } from 'fastest-levenshtein'

/** Stand-ins for a word or character that training never saw. Many of them suggest a question about something else. */
export const STRANGE_WORD = '?'
export const STRANGE_HAN = '？'

// A question's topic shows early; the cap keeps the longest message as quick as an ordinary one.
const MAX_TOKENS = 120
const MAX_WORD_LETTERS = 24
const MAX_MENDINGS = 8

// The traditional characters of a help desk's commonest words, each followed by its simplified form.
const SIMPLIFIED = [
  '發发貨货訂订單单遞递時时麼么嗎吗還还沒没錢钱換换開开專专稅税頭头號号碼码壞坏爛烂損损錯错買买價价預预額额審审駁驳絕绝帳账賬账錄录註注冊册轉转謝谢請请問问這这個个們们為为裡里裏里',
  '幾几後后會会過过長长運运輸输達达電电話话聯联係系繫系數数顏颜質质購购車车結结刪删記记員员務务報报銷销補补現现庫库紙纸減减漲涨優优應应該该辦办樣样點点東东對对讓让給给無无擾扰啟启見见',
].join('')
const TRADITIONAL = new RegExp(`[${SIMPLIFIED.replace(/(.)./g, '$1')}]`, 'g')

export function isHan(token: string): boolean {
  return token === STRANGE_HAN || /^\p{sc=Han}/u.test(token)
}

/** Latin words and single Chinese characters, with every number, code or link as "0". */
export function tokenize(text: string): string[] {
  const plain = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/https?:\/\/[!-~]+/g, ' 0 ')
    .replace(TRADITIONAL, (character) => SIMPLIFIED[SIMPLIFIED.indexOf(character) + 1]!)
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
  if (edits === 1) return typed.length + word.length >= 7
  return edits === 2 && (typed.length >= 9 || sortedLetters(typed) === sortedLetters(word))
}

function splitRunTogether(typed: string, { spellings }: Vocabulary): string[] | undefined {
  const first = spellings.find((word) => typed.startsWith(word) && spellings.includes(typed.slice(word.length)))
  return first ? [first, typed.slice(first.length)] : undefined
}

/** Mends "cancle", "myorder" and "myo rder". Whatever else is unknown stays as typed. */
export function respell(tokens: readonly string[], vocabulary: Vocabulary): string[] {
  const isOdd = (token: string): boolean => !vocabulary.known.has(token) && !isHan(token)
  const mended: string[] = []
  let mendings = 0
  for (let at = 0; at < tokens.length; at++) {
    const [token = '', next] = tokens.slice(at, at + 2)
    const canMend = mendings < MAX_MENDINGS
    const rejoined = canMend && next && (isOdd(token) || isOdd(next)) && splitRunTogether(token + next, vocabulary)
    if (rejoined) {
      mended.push(...rejoined)
      at++
    } else if (canMend && isOdd(token)) {
      const slip = vocabulary.spellings.find((word) => isSlipOf(token, word))
      mended.push(...(slip ? [slip] : (splitRunTogether(token, vocabulary) ?? [token])))
      mendings++
    } else mended.push(token)
  }
  return mended
}
