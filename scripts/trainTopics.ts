import { writeFileSync } from 'node:fs'
import type { StoredTopicModel } from '@/utils/support/understanding/topicModel'
import { fitWeights } from './topics/fitWeights'
import { buildTrainingSet } from './topics/trainingSet'

const MODEL_FILE = 'src/utils/support/understanding/trained.json'

const trainingSet = buildTrainingSet()
const model: StoredTopicModel = {
  trainedOn: trainingSet.hash,
  known: trainingSet.known.join(' '),
  spellings: trainingSet.spellings.join(' '),
  weights: fitWeights(trainingSet),
}
writeFileSync(new URL(`../${MODEL_FILE}`, import.meta.url), `${JSON.stringify(model, null, 2)}\n`)
console.log(`Trained on ${trainingSet.examples.length} examples and wrote ${MODEL_FILE}.`)
