import { pinyin } from 'pinyin-pro'
import { conceptsIn } from './concepts'
import { isHan, STRANGE_HAN, STRANGE_WORD } from './tokens'

/** Each feature of a message with its strength. The whole has length 1, so long messages weigh no more than short. */
export type Features = Map<string, number>

const STRENGTH = {
  whole: 2.5,
  token: 1,
  pair: 0.8,
  triple: 0.5,
  gapped: 0.4,
  sound: 0.6,
  letters: 0.3,
  concept: 1.6,
  concepts: 0.9,
}
const LETTERS = 4
const SHORT_MESSAGE_TOKENS = 2

const sounds = new Map<string, string>()

/** Pinyin without tones, so that 发获 typed for 发货 still counts. */
function soundOf(character: string): string {
  if (!sounds.has(character)) sounds.set(character, pinyin(character, { toneType: 'none' }))
  return sounds.get(character)!
}

export function featuresOf(tokens: readonly string[], isKnown: (token: string) => boolean): Features {
  const features: Features = new Map()
  const add = (kind: keyof typeof STRENGTH, name: string): void => void features.set(name, STRENGTH[kind])
  const marked = tokens.map((token) => (isKnown(token) ? token : isHan(token) ? STRANGE_HAN : STRANGE_WORD))

  add('pair', `^_${marked[0]}`)
  // "Thanks" says nothing at the end of a question, and everything by itself.
  if (marked.length <= SHORT_MESSAGE_TOKENS) add('whole', `=${marked.join('_')}`)
  tokens.forEach((token, index) => {
    const [here = '', next = '$', afterNext] = marked.slice(index, index + 3)
    add('token', here)
    add('pair', `${here}_${next}`)
    if (afterNext) add('gapped', `${here}*${afterNext}`)
    if (isHan(token)) {
      const following = tokens[index + 1] ?? ''
      if (afterNext) add('triple', `${here}_${next}_${afterNext}`)
      if (isHan(following)) add('sound', `~${soundOf(token)}_${soundOf(following)}`)
    } else {
      const padded = `<${token}>`
      for (let at = 0; at + LETTERS <= padded.length; at++) add('letters', `#${padded.slice(at, at + LETTERS)}`)
    }
  })

  // One strange word may be a product or a name; several rarely are.
  add('token', `?${Math.min(3, marked.filter((token) => token === STRANGE_WORD).length)}`)

  const concepts = conceptsIn(
    tokens
      .map((token) => (isHan(token) ? token : ` ${token} `))
      .join('')
      .replace(/ +/g, ' '),
  )
  if (concepts.length === 0) add('token', '@')
  concepts.forEach((concept, index) => {
    add('concept', `@${concept}`)
    for (const other of concepts.slice(index + 1)) add('concepts', `@${concept}+${other}`)
  })

  const length = Math.hypot(...features.values())
  for (const [name, strength] of features) features.set(name, strength / length)
  return features
}
