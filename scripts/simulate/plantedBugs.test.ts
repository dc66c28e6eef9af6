import { readdirSync, readFileSync } from 'node:fs'
import { expect, it } from 'vitest'
import { PLANTED_BUGS } from './plantedBugs'

it.each(PLANTED_BUGS)('can still plant: $name', ({ file, right }) => {
  expect(readFileSync(file, 'utf8').split(right)).toHaveLength(2)
})

it('keeps the auditor apart from the code that it checks', () => {
  const files = ['../journal.ts', ...readdirSync('scripts/simulate/audit')]
  const imports = files.flatMap(
    (file) => readFileSync(`scripts/simulate/audit/${file}`, 'utf8').match(/(?<=from ')[^']+/g) ?? [],
  )
  expect(new Set(imports.filter((source) => !source.startsWith('./')))).toEqual(
    new Set(['firebase-admin/firestore', '../journal']),
  )
})
