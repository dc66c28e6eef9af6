import { findCodes, type Code } from '../text/codes'
import { compact, normalize } from '../text/normalize'
import { tokenize, type Token } from '../text/tokens'
import { brandNames, unifyBrands } from './brands'
import { findTraits, type Trait } from './traits'
import type { Listing } from './types'

/** A specification up to this long describes the variant. A longer one is prose, and only confirms. */
const SHORT_SPEC_CHARACTERS = 60
const MAX_TEXT_CHARACTERS = 600

const FILLERS = new Set('a an and by for in new of on or per the to w with x'.split(' '))
const SALES_TALK =
  /包邮|正品|官方|旗舰店|自营|新款|热卖|特价|批发|现货|办公用品|(?:规格|颜色|型号|品牌|包装数量|包装) ?:|(?<=[黑白红蓝绿黄橙紫棕灰银金粉])色|(?<=[支个只包盒卷本瓶袋])装/g
const FITS = /\b(?:for|fits|compatible|replaces)\b|适用|兼容|适配/
const SUBSTITUTE =
  /\bcompatible\b(?! with)|\b(?:refurbished|remanufactured|recertified|refills?)\b|翻新|二手|兼容|再生|国产|[笔替]芯|替换装|补充装/
/** Shaped like a model number, but shared by many goods: "1080p", "cat5e", "3-hole". */
const STANDARD =
  /^(?:\d+[pixk]|\d+(?:st|nd|rd|th)|\d{1,4}[a-z]*[aeiou][a-z]{2,}|(?:usb|cat|ddr|mp|mpeg|rj|class|sata|hdmi|ip|wifi)\d{1,2}[a-z]?|80211[a-z]*|\d+in1|\d{2,3}\d{2,3}mm|k?n95|101001?0*)$/

/** A listing, read once into the parts that are compared. */
export interface Profile {
  /** Of the name and a short specification: words, and pairs of Chinese characters. */
  words: string[]
  numbers: string[]
  mentionedNumbers: string[]
  /** All of the listing with no spaces or punctuation, and the offsets at which those were. */
  flat: string
  edges: number[]
  /** How much of `flat` is about the goods themselves, before what they fit and the prose. */
  ownLength: number
  model: string
  /** The model field in full, where `model` is only its number. */
  modelField: string
  /** Possible model numbers of the goods themselves, `model` among them. */
  codes: string[]
  /** Those that follow "for", and so may name something else. */
  fittedCodes: string[]
  brands: string[]
  traits: Trait[]
  mentionedTraits: Trait[]
  /** Refurbished, a refill, or made by someone else to fit. */
  substitute: boolean
  barcode: string
  unit: string
  unitPrice: number | null
}

function clean(text: string | null | undefined): string {
  return unifyBrands(normalize((text ?? '').slice(0, MAX_TEXT_CHARACTERS)))
}

function wordsOf(tokens: readonly Token[]): string[] {
  const words = tokens.flatMap(({ kind, text, start, end }, index) => {
    if (kind === 'word') return FILLERS.has(text) ? [] : text
    if (kind !== 'han') return []
    const [before, after] = [tokens[index - 1], tokens[index + 1]]
    if (after?.kind === 'han' && after.start === end) return text + after.text
    return before?.kind === 'han' && before.end === start ? [] : text
  })
  return [...new Set(words)]
}

function numbersOf(tokens: readonly Token[]): string[] {
  return [...new Set(tokens.filter(({ kind }) => kind === 'number').map(({ text }) => String(Number(text))))]
}

/** UPC-A, EAN-13 and GTIN-14 differ only in leading zeros. Anything shorter than EAN-8 is a shop's own number. */
function barcodeOf(text: string): string {
  const digits = text.replace(/[ -]/g, '')
  return /^\d{8,14}$/.test(digits) && !/^(\d)\1+$/.test(digits) ? digits.replace(/^0+/, '') : ''
}

/** A model field often holds more than the number: "hp ce505x", "m531 red", "matte white". */
function modelOf(model: string, brand: string): string {
  const parts = model.split(' ').filter((part) => part && part !== brand)
  const numbered = parts.filter((part) => /\d/.test(part) || part.length < 3)
  return compact((/\d/.test(model) ? numbered : parts.length === 1 ? parts : []).join(''))
}

function runsOf(text: string): string[] {
  return text.match(/\p{sc=Han}|[a-z\d]+/gu) ?? []
}

export function profileOf(listing: Listing): Profile {
  const [name, spec, brand, model] = [
    clean(listing.name),
    clean(listing.spec),
    clean(listing.brand),
    clean(listing.model),
  ]
  const isProse = spec.length > SHORT_SPEC_CHARACTERS
  const written = isProse ? name : `${name} ; ${spec}`
  const stated = written.replace(SALES_TALK, ' ')
  const tokens = tokenize(stated)
  const aside = isProse ? `${model} ; ${spec}` : model
  const asideTokens = tokenize(aside)

  const codes = findCodes(stated, tokens).filter(({ text }) => text.length > 2 && !STANDARD.test(text))
  const fitsFrom = FITS.exec(stated)?.index ?? Infinity
  // Shops append their own model number to a name, after whatever the goods are for.
  const isOwn = ({ text, start, end }: Code): boolean =>
    start < fitsFrom || (/^\W*(;|$)/.test(stated.slice(end)) && (text.length > 5 || stated.endsWith('- ', start)))
  const ownCodes = codes.filter(isOwn).map(({ text }) => text)
  const outsideCodes = tokens.filter(
    (token) => !codes.some(({ start, end }) => token.start >= start && token.end <= end),
  )
  const modelCode = modelOf(model, brand.trim())

  const ownRuns = [
    ...runsOf(`${brand} ${model} ${stated.slice(0, fitsFrom)}`),
    ...(fitsFrom < Infinity ? ownCodes : []),
  ]
  const runs = [...ownRuns, ...runsOf(`${stated.slice(fitsFrom)} ${isProse ? spec : ''}`)]
  const traits = findTraits(written, tokens)
  let offset = 0
  return {
    words: wordsOf(outsideCodes),
    numbers: numbersOf(outsideCodes),
    mentionedNumbers: numbersOf([...tokens, ...asideTokens]),
    flat: runs.join(''),
    edges: [0, ...runs.map((run) => (offset += run.length))],
    ownLength: ownRuns.join('').length,
    model: modelCode,
    modelField: compact(model),
    codes: [...new Set(modelCode.length > 2 ? [modelCode, ...ownCodes] : ownCodes)],
    fittedCodes: codes.filter((code) => !isOwn(code)).map(({ text }) => text),
    brands: brandNames(brand, name),
    traits,
    mentionedTraits: isProse ? [...traits, ...findTraits(aside, asideTokens)] : traits,
    substitute: SUBSTITUTE.test(name),
    barcode: barcodeOf(clean(listing.barcode)),
    unit: compact(clean(listing.unit)),
    unitPrice: listing.unitPrice || null,
  }
}
