import type { Token } from '../text/tokens'
import { PACK } from '../text/units'

export const COLOUR = 'colour'
export const SIDES = 'sides'

/** One thing that sets a variant apart from its siblings: its colour, a size, or how many come in a pack. */
export interface Trait {
  dimension: string
  value: string | number
  /** How a measure was written. */
  amount?: string
  unit?: string
}

/** For each dimension, its values, each with its other spellings. */
const NAMED: Record<string, string> = {
  [COLOUR]: `black/blk/黑 white/wht/白 red/红 blue/navy/蓝 green/绿 yellow/黄 orange/橙 purple/violet/紫 pink/粉 brown/棕
    grey/gray/silver/graphite/charcoal/灰/银 gold/金 beige cyan/青 magenta`,
  fit: 'xs small/小号/s码 medium/中号/m码 large/大号/l码 xl/加大号/特大号 xxl xxxl',
  paper: 'a3 a4 a5 a6 b4 b5 letter/ltr legal/lgl',
  cell: 'aa/5号 aaa/7号',
  grade: '特级 一级 二级 三级',
}

const TRAIT_NAMED = new Map<string, Trait>()
for (const [dimension, values] of Object.entries(NAMED)) {
  for (const spellings of values.split(/\s+/).map((value) => value.split('/'))) {
    for (const spelling of spellings) TRAIT_NAMED.set(spelling, { dimension, value: spellings[0]! })
  }
}

// A lone 红 or 白 is a colour only before 色 or at the end of a phrase: 红茶 is tea, and 白板 a whiteboard.
const NAME =
  /(?<![a-z\d])(?:[a-z]+(?![a-z\d码])|[ab]\d(?![a-z\d])|[57]号|[sml]码)|[加特]?[大中小]号|[特一二三]级|粉(?=红?色)|(?<!粉)[黑白红蓝绿黄橙紫棕灰](?=色|\P{sc=Han}|$)|[银金青](?=色)/gu
const PACK_SIZE =
  /(?:\b(?:pack|box|set|case|carton) of |数量 ?: ?)(\d+)|(?<![\d./-])\b(\d+) ?(?:\/|per | )(?:box|bx|carton|ctn|case|pack|pk)\b|(?<=[a-z\p{sc=Han}] ?)\* ?(\d+)(?![\d.a-z*]|\p{sc=Han})/gu
const DIRECTION = /([a-z]{3,}) ?(?: to |转) ?([a-z]{3,})/g
const SPELT_COUNTS = '单两三四五六七八九十'
const SPELT_PACK =
  /(?<![一二三四五六七八九十百])[单两三四五六七八九十](?=[支个只包盒卷本瓶袋双副罐]装?(?:\P{sc=Han}|$))/gu

export function findTraits(text: string, tokens: readonly Token[]): Trait[] {
  const traits = (text.match(NAME) ?? []).flatMap((name) => TRAIT_NAMED.get(name) ?? [])
  for (const { text: amount, unit } of tokens) {
    if (unit)
      traits.push({
        dimension: unit.dimension,
        value: Number(amount) * unit.size,
        unit: unit.symbol,
        amount,
      })
  }
  for (const [, ...counts] of text.matchAll(PACK_SIZE))
    traits.push({ dimension: PACK, value: Number(counts.find(Boolean)) })
  for (const count of text.match(SPELT_PACK) ?? [])
    traits.push({ dimension: PACK, value: SPELT_COUNTS.indexOf(count) + 1 })
  for (const [, from, to] of text.matchAll(DIRECTION))
    traits.push({ dimension: [from, to].sort().join(), value: from! })
  return [...traits, ...findSides(tokens)]
}

/** "10 x 20 x 10" as "10x10x20". Sizes in stated units are left to their lengths, and "550ml*24" is no size. */
function findSides(tokens: readonly Token[]): Trait[] {
  return tokens.flatMap((_, first) => {
    if (tokens[first + 1]?.kind !== 'times' || tokens[first - 1]?.kind === 'times') return []
    const sides = [tokens[first]!]
    for (let at = first; tokens[at + 1]?.kind === 'times' && tokens[at + 2]; at += 2) sides.push(tokens[at + 2]!)
    if (sides.some(({ unit }) => unit && unit.dimension !== 'length') || sides[0]!.unit) return []
    return {
      dimension: SIDES,
      value: sides
        .map(({ text }) => text)
        .sort()
        .join('x'),
    }
  })
}

/** Sellers round: 2 m is "6.6 ft", and 17.3 in is "17 in". Nothing else gets any slack. */
export function agree(left: Trait, right: Trait): boolean {
  if (left.dimension !== right.dimension) return false
  if (typeof left.value === 'string' || typeof right.value === 'string' || left.dimension === PACK)
    return left.value === right.value
  const rounded = left.unit !== right.unit || left.amount?.includes('.') !== right.amount?.includes('.')
  return Math.abs(left.value - right.value) <= (rounded ? 0.03 * Math.max(left.value, right.value) : 0)
}
