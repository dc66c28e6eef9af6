import { readFileSync, writeFileSync } from 'node:fs'
import { parseArgs } from 'node:util'
import { compareListings, type Listing } from '@/utils/catalog/matching'
import { evidenceOf } from '@/utils/catalog/matching/evidence'
import { profileOf } from '@/utils/catalog/matching/profile'
import { scoreOf, type Signals } from '@/utils/catalog/matching/score'
import { runCommand, userPath } from './lib/report'

const USAGE = 'Usage: npm run fit:matching -- PAIRS.jsonl [--measure]   (each line: { "left", "right", "same" })'
const WEIGHTS_FILE = new URL('../src/utils/catalog/matching/weights.json', import.meta.url)
const HELD_OUT_SHARE = 0.25
const ROUNDS = 300
const STEP = 0.6
const SHRINKAGE = 2

interface Pair {
  left: Listing
  right: Listing
  same: boolean
}

function nameWithModel({ name, model }: Listing): string {
  return model && !name.includes(model) ? `${name} ${model}` : name
}

/** Shops differ in what they fill in, so each pair is also seen with less. */
const VIEWS: Record<string, (listing: Listing) => Listing> = {
  'every field': (listing) => listing,
  'name with model, and price': (listing) => ({ name: nameWithModel(listing), unitPrice: listing.unitPrice }),
  'name with model': (listing) => ({ name: nameWithModel(listing) }),
  'name alone': ({ name }) => ({ name }),
}

/** Logistic regression by AdaGrad over the whole set, which needs no random numbers. */
function fit(pairs: Pair[]): Signals {
  const examples = Object.values(VIEWS).flatMap((view) =>
    pairs.map(({ left, right, same }) => {
      const evidence: Signals = evidenceOf(profileOf(view(left)), profileOf(view(right)))
      return { evidence, same, inputs: Object.values(evidence).flatMap((signals) => Object.values(signals)) }
    }),
  )
  const weights = structuredClone(examples[0]!.evidence)
  const slots = Object.values(weights).flatMap((group) =>
    Object.keys(group).map((name) => ({ group, name, squares: 1e-9 })),
  )
  for (const { group, name } of slots) group[name] = 0
  for (let round = 0; round < ROUNDS; round++) {
    const slopes = slots.map(({ group, name }) => SHRINKAGE * group[name]!)
    for (const { evidence, same, inputs } of examples) {
      const error = scoreOf(evidence, weights) - Number(same)
      inputs.forEach((input, index) => (slopes[index]! += error * input))
    }
    slots.forEach((slot, index) => {
      slot.squares += slopes[index]! ** 2
      slot.group[slot.name]! -= (STEP * slopes[index]!) / Math.sqrt(slot.squares)
    })
  }
  for (const { group, name } of slots) group[name] = Number(group[name]!.toFixed(2))
  return weights
}

function measure(pairs: Pair[], view: (listing: Listing) => Listing): Record<string, number> {
  const judged = pairs.map(({ left, right, same }) => ({ same, ...compareListings(view(left), view(right)) }))
  const truly = (some: { same: boolean }[]): number => some.filter(({ same }) => same).length
  const matched = judged.filter(({ verdict }) => verdict !== 'different')
  const joined = judged.filter(({ verdict }) => verdict === 'same')
  const share = (part: number, all: number): number => Number((part / all).toFixed(3))
  return {
    F1: share(2 * truly(matched), matched.length + truly(judged)),
    precision: share(truly(matched), matched.length),
    recall: share(truly(matched), truly(judged)),
    joined: joined.length,
    'precision of joins': share(truly(joined), joined.length),
  }
}

runCommand(() => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { measure: { type: 'boolean' } } })
  if (!positionals[0]) throw new Error(USAGE)
  const lines = readFileSync(userPath(positionals[0]), 'utf8').trim().split('\n')
  const pairs = lines.map((line) => JSON.parse(line) as Pair)
  const heldOut = pairs.splice(Math.floor(pairs.length * (1 - HELD_OUT_SHARE)))
  if (values.measure)
    return console.table(
      Object.fromEntries(Object.entries(VIEWS).map(([name, view]) => [name, measure(heldOut, view)])),
    )
  writeFileSync(WEIGHTS_FILE, `${JSON.stringify(fit(pairs), null, 2)}\n`)
  console.log(`Fitted on ${pairs.length} pairs. Run again with --measure to judge the other ${heldOut.length}.`)
})
