import { polyphonic } from 'pinyin-pro'
import { isHan } from '../text/normalize'
import type { Guess } from './spelling'

const BEAM = 60
const MAX_GUESSES = 16
const MAX_LETTERS = 30
/** What each shortcut costs a reading, against the logarithm of how common its rarest pair of characters is. */
const INITIAL_COST = 0.4
const MIXED_COST = 2
const JUMP_COST = 5

interface Path {
  characters: string[]
  /** How many characters were typed in full. */
  spelt: number
  rarest: number
  jumps: number
  /** Characters since the last jump. */
  run: number
}

function merit({ characters, spelt, rarest, jumps }: Path): number {
  const initials = characters.length - spelt
  return (
    Math.log(rarest) -
    INITIAL_COST * initials -
    (spelt > 0 ? MIXED_COST * Math.max(0, initials - 1) : 0) -
    JUMP_COST * jumps
  )
}

/**
 * Reads "dayinzhi" and "dyz" as 打印纸, as an input method would, but knows only the pairs of characters that
 * stand together in the catalogue. Products therefore need no pinyin terms of their own.
 */
export class PinyinReader {
  private readonly followers = new Map<string, Map<string, number>>()
  private readonly counts = new Map<string, number>()
  private readonly bySyllable = new Map<string, string[]>()

  learn(terms: readonly string[]): void {
    terms.forEach((character, index) => {
      if (!isHan(character)) return
      const followers = this.followers.get(character) ?? this.meet(character)
      this.counts.set(character, (this.counts.get(character) ?? 0) + 1)
      const next = terms[index + 1] ?? ''
      if (isHan(next)) followers.set(next, (followers.get(next) ?? 0) + 1)
    })
  }

  isSyllable(letters: string): boolean {
    return this.bySyllable.has(letters)
  }

  read(letters: string): Guess[] {
    if (letters.length > MAX_LETTERS || this.counts.size === 0) return []
    const paths = Array.from({ length: letters.length + 1 }, (): Path[] => [])
    const best = (position: number, limit: number): Path[] =>
      paths[position]!.map((path) => ({ path, merit: merit(path) }))
        .sort((one, other) => other.merit - one.merit)
        .slice(0, limit)
        .map(({ path }) => path)
    paths[0]!.push({ characters: [], spelt: 0, rarest: Infinity, jumps: 0, run: 0 })

    for (let position = 0; position < letters.length; position++) {
      const steps = this.stepsFrom(letters.slice(position))
      const extend = (path: Path, character: string, count: number, jump: boolean): void => {
        for (const { length, spelt } of steps.get(character) ?? []) {
          if (jump && !spelt) continue
          paths[position + length]!.push({
            characters: [...path.characters, character],
            spelt: path.spelt + Number(spelt),
            rarest: Math.min(path.rarest, count),
            jumps: path.jumps + Number(jump),
            run: jump ? 1 : path.run + 1,
          })
        }
      }
      best(position, position === 1 ? BEAM * 4 : BEAM).forEach((path, rank) => {
        const last = path.characters.at(-1)
        if (last) this.followers.get(last)!.forEach((count, character) => extend(path, character, count, false))
        // A new word may begin anywhere: 得力 and 中性笔 need not be neighbours in any name.
        const mayJump = rank < 2 && path.run > 1 && path.spelt === path.characters.length
        if (!last || mayJump)
          for (const character of steps.keys()) extend(path, character, this.counts.get(character)!, mayJump)
      })
    }
    const found = best(letters.length, MAX_GUESSES).filter(
      ({ run, spelt, jumps }) => run > 1 || (spelt > 0 && jumps === 0),
    )
    return found.map((path) => ({
      terms: path.characters,
      weight: Math.max(0.6, (path.spelt > 0 ? 0.95 : 0.85) - 0.03 * (merit(found[0]!) - merit(path))),
    }))
  }

  /** The characters that `rest` may begin with, each with how many letters it would take. */
  private stepsFrom(rest: string): Map<string, { length: number; spelt: boolean }[]> {
    const steps = new Map<string, { length: number; spelt: boolean }[]>()
    this.bySyllable.forEach((characters, syllable) => {
      if (syllable[0] !== rest[0]) return
      // In full, by its initial, by zh, ch or sh, or still being typed.
      const spellings = new Set([
        syllable,
        syllable[0]!,
        /^[zcs]h/.exec(syllable)?.[0],
        syllable.startsWith(rest) ? rest : null,
      ])
      const ways = [...spellings].flatMap((spelling) =>
        spelling && rest.startsWith(spelling) ? { length: spelling.length, spelt: spelling === syllable } : [],
      )
      for (const character of characters)
        steps.set(character, steps.has(character) ? [...steps.get(character)!, ...ways] : ways)
    })
    return steps
  }

  private meet(character: string): Map<string, number> {
    const [syllables = []] = polyphonic(character, { toneType: 'none', type: 'array', v: true })
    for (const syllable of new Set(syllables))
      this.bySyllable.set(syllable, [...(this.bySyllable.get(syllable) ?? []), character])
    const followers = new Map<string, number>()
    this.followers.set(character, followers)
    return followers
  }
}
