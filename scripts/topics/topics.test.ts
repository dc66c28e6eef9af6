import { describe, expect, it } from 'vitest'
import trained from '@/utils/support/understanding/trained.json' with { type: 'json' }
import { evaluateTopics } from '../evaluate/topics'
import { readExampleFile } from './templates'
import { buildTrainingSet } from './trainingSet'

describe('the topic model', () => {
  it('is trained on today’s examples and features (if not, run `npm run train:topics`)', () => {
    expect(trained.trainedOn).toBe(buildTrainingSet().hash)
  })

  it.each([
    ['zh-held-out', 'zh-messages', 0.9],
    ['zh-blind', 'zh-messages', 0.9],
    ['en-blind', 'en-messages', 0.85],
  ])('gets most of %s right without having trained on it', (heldOutFile, trainingFile, floor) => {
    const heldOut = readExampleFile(heldOutFile).templates
    const trainedOn = new Set(readExampleFile(trainingFile).templates.map(({ template }) => template))
    expect(heldOut.filter(({ template }) => trainedOn.has(template))).toEqual([])

    const answers = evaluateTopics(heldOut.map(({ template }) => template))
    const right = heldOut.filter(({ topic }, index) => answers[index] === topic)
    expect(right.length / heldOut.length).toBeGreaterThanOrEqual(floor)
  })

  it.each([[{ questions: [] }], [['fine', 7]]])('refuses to evaluate %j', (input) => {
    expect(() => evaluateTopics(input)).toThrow('a list of questions')
  })
})
