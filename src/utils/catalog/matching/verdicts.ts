import type { Evidence } from './evidence'

export const LIKELY_FROM = 0.35
export const SAME_FROM = 0.9
/** `priceGap` at which one price is about two and a half times the other. */
export const SUSPECT_PRICE_GAP = 0.6
/** `longest` from which a model number names one variant, where a shorter one often names a family. */
const PART_NUMBER = 0.66
/** `whole` from which a shared model number is no coincidence. */
const TELLING_CODE = 0.75

function any(...signals: (number | boolean)[]): boolean {
  return signals.some(Boolean)
}

/** Two colours, capacities or pack sizes are never the same goods, however alike the rest. */
export function isOtherVariant(evidence: Evidence): boolean {
  const { otherColour, onlyOtherColour, otherSize, onlyOtherSize, otherPack, sibling, sameWords, numbersOpposed } =
    evidence
  // Under one part number, an odd length or a second colour is more often loose wording than another variant.
  const looselyWorded = evidence.longest >= PART_NUMBER
  return (
    any(onlyOtherColour, onlyOtherSize, otherPack) ||
    (!looselyWorded && any(otherColour, otherSize, sibling, sameWords && numbersOpposed))
  )
}

export function isOtherMake({ otherBrand, whole }: Evidence): boolean {
  return otherBrand === 1 && whole < TELLING_CODE
}

function saysTheSame(evidence: Evidence): boolean {
  const { sameWords, numbersMissing, missingOnOneSide, extended, fitsOther, colourOnOneSide, sizeOnOneSide } = evidence
  const { fitsMore, fitsOpposed, fitsOnOneSide } = evidence
  return (
    sameWords === 1 &&
    !any(
      fitsMore,
      fitsOpposed,
      fitsOnOneSide,
      numbersMissing,
      missingOnOneSide,
      extended,
      fitsOther,
      colourOnOneSide,
      sizeOnOneSide,
    )
  )
}

/** The weights were fitted to one pair of English-language shops. These floors hold for any. */
export function leastScore(evidence: Evidence): number {
  if (saysTheSame(evidence)) return SAME_FROM
  const { missingOfOneKind, otherDigits, bothDeclaredMissing, otherBrand, substitute, fitsOther, otherOpening } =
    evidence
  if (any(otherDigits, bothDeclaredMissing, otherBrand, substitute, fitsOther)) return 0
  // Shops spell the colour at the end of a model number in their own ways.
  if (evidence.shortenedEnding >= 0.7 || (evidence.otherEnding >= 0.7 && evidence.sameColour)) return LIKELY_FROM
  if (missingOfOneKind) return 0
  const { whole, sameBrand, sameSize, bestCovered, leastCovered, unopposed, missingOnOneSide } = evidence
  const byModel = Math.max(whole, evidence.extended) >= TELLING_CODE && (!otherOpening || bestCovered >= 0.75)
  const byDescription = sameBrand && sameSize && unopposed && !missingOnOneSide && leastCovered >= 0.6
  return any(byModel, byDescription) ? LIKELY_FROM : 0
}

/** What a person should look at before a join, even where the score is high. */
export function leavesDoubt(evidence: Evidence): boolean {
  const { otherColour, otherSize, otherBrand, substitute, fitsOther, priceGap, anyWhole, bothDeclared, longest } =
    evidence
  if (any(otherColour, otherSize, otherBrand, substitute, fitsOther, priceGap > SUSPECT_PRICE_GAP)) return true
  if (evidence.packOnOneSide && !evidence.priceClose && bothDeclared < TELLING_CODE) return true
  if (saysTheSame(evidence) || bothDeclared === 1) return false
  if (evidence.missingOnOneSide && longest < PART_NUMBER && !evidence.declared) return true
  if (
    !anyWhole ||
    any(
      evidence.accessory,
      evidence.fitsOnOneSide,
      evidence.fitsOpposed,
      evidence.missingOnBothSides,
      evidence.numbersOpposed,
    )
  )
    return true
  return longest < PART_NUMBER && any(evidence.colourOnOneSide, evidence.sizeOnOneSide, evidence.wordsOpposed)
}
