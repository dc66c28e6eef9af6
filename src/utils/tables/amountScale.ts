import { plainDecimal } from './decimal'

const inBrackets = (words: string): RegExp =>
  new RegExp(`\\((?:in |cny ?|rmb ?|¥ ?)*(?:${words})(?: of)?(?: cny| rmb| yuan)?\\)`, 'i')

type Scale = [unit: RegExp, exponent: number]

const MULTIPLES = { 亿: 8, 千万: 7, 百万: 6, 万: 4, 千: 3 }
/** A pattern for 万元 and its like. */
export const YUAN_MULTIPLE = `(?:${Object.keys(MULTIPLES).join('|')})元`

/** The units that a heading can give its amounts, as powers of ten yuan. The first that matches wins. */
const SCALES: Scale[] = [
  ...Object.entries(MULTIPLES).map(([word, exponent]): Scale => [new RegExp(`${word}元|\\(${word}\\)`), exponent]),
  [inBrackets('millions?'), 6],
  [inBrackets('10k|10,?000s?|ten thousands?'), 4],
  [inBrackets("thousands?|k|['’]?000s?"), 3],
  [inBrackets('分|fen|cents?'), -2],
]

export function exponentOf(heading: string): number {
  const plain = heading.normalize('NFKC')
  return SCALES.find(([unit]) => unit.test(plain))?.[1] ?? 0
}

/** An amount written in its column's unit, as text in yuan. One that names a unit of its own, such as "800元", keeps it. */
export function inYuan(amount: string, exponent: number): string {
  if (exponent === 0 || !/\p{Nd}$/u.test(amount)) return amount
  if (exponent === 4) return `${amount}万`
  const digits = amount
    .normalize('NFKC')
    .replace(/^¥\s*|(?<!^0),(?=\d{3}(?!\d))/g, '')
    .replace(/,(?=\d{1,2}$)/, '.')
  return plainDecimal(`${digits}e${exponent}`)
}
