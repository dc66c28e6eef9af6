import fc from 'fast-check'
import { beforeAll, expect, it } from 'vitest'
import { MAX_CALLS_A_MINUTE } from '@/utils/limits'
import { refusalText } from '@/utils/locales/refusals'
import { withinRateLimit } from '../../functions/core/rateLimit'
import { dispatch } from '../../functions/dispatch'
import { createBusyWorld } from '../support/busyWorld'
import { CALLABLE_MATRIX, holderOf, SIGN_IN_CALLABLES } from '../support/callableMatrix'
import { reconcile } from '../support/finance'
import { reasonOf, refusalOf } from '../support/world'

const AWKWARD = [
  ...[null, true, 0, -1, 0.5, 1e21, 2 ** 53, 10_000_000_000_00, 1_000_000, [], {}, [[]], [null]],
  ...['', ' ', '.', '..', 'a/b', '__name__', '__proto__', 'constructor', '\ud800', '\0', '=1+1', '<b>', '{x}', '@:a|b'],
  ...['0000-01-01', '9999-12-31', '2027-02-29', 'x'.repeat(200), '字'.repeat(100), '👨‍👩‍👧‍👦'.repeat(100)],
]

/** The path of every value inside `value`, its own included. */
function pathsIn(value, path = []) {
  const inner =
    value instanceof Object ? Object.entries(value).flatMap(([key, one]) => pathsIn(one, [...path, key])) : []
  return [path, ...inner]
}

const valueAt = (value, path) => path.reduce((inner, key) => inner[key], value)

function replaced(value, [key, ...rest], by) {
  if (key === undefined) return by
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: replaced(value[key], rest, by) })
}

let world
beforeAll(async () => (world = await createBusyWorld()))

const requests = [
  ...Object.entries(CALLABLE_MATRIX).map(([name, [[role], inputOf]]) => [name, role, inputOf]),
  ...Object.entries(SIGN_IN_CALLABLES).map(([name, input]) => [name, 'buyer', () => input]),
]

it.each(requests)('%s refuses an oversized text or list wherever one can stand', async (name, role, inputOf) => {
  const input = await inputOf(world)
  const send = (changed) => refusalOf(world.call(holderOf(world, role), name, changed))
  expect(await send({ ...input, extra: 1 })).toMatchObject({ reason: 'invalid_input' })
  for (const path of pathsIn(input).slice(1)) {
    const value = valueAt(input, path)
    const huge = Array.isArray(value) ? Array(200_000).fill(value[0] ?? 'x') : 'x'.repeat(2_000_000)
    // A refusal that names the field came from the schema, before anything was read.
    expect((await send(replaced(input, path, huge)))?.field, path.join('.')).toBe(path.join('.'))
  }
})

it.each(requests)(
  '%s carries out or refuses with a worded reason, whatever one value becomes',
  async (name, role, inputOf) => {
    const paths = pathsIn(await inputOf(world))
    const anything = fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
      { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
    )
    const property = fc.asyncProperty(fc.constantFrom(...paths), anything, async (path, value) => {
      const refusal = await refusalOf(
        world.call(holderOf(world, role), name, replaced(await inputOf(world), path, value)),
      )
      if (!refusal) return
      const placeholders = refusalText.messages[refusal.reason].en.match(/(?<=\{)\w+(?=\})/g) ?? []
      expect(Object.keys(refusal.params ?? {})).toEqual(expect.arrayContaining(placeholders))
    })
    await fc.assert(property, { seed: 2027, numRuns: Number(process.env.FUZZ_RUNS ?? 40), endOnFailure: true })
  },
)

it.each([
  ['saveProduct', 'category'],
  ['saveSupplier', 'name'],
])('%s refuses a %s too long in bytes for Firestore to index', async (name, field) => {
  const input = { ...CALLABLE_MATRIX[name][1](world), [field]: '👨‍👩‍👧‍👦'.repeat(100) }
  expect(await refusalOf(world.call(world.catalogAdmin, name, input))).toMatchObject({ field })
})

it('leaves the books balanced after all that', async () => {
  expect((await reconcile(world)).differences).toEqual([])
})

it.each([undefined, null, 7, '', 'constructor', '__proto__', 'noSuchCallable'])(
  'refuses a callable named %s',
  async (name) => {
    const caller = { auth: { uid: world.buyer.id, token: {} }, now: Date.now() }
    expect(await reasonOf(dispatch({ name, input: {}, attemptId: 'one' }, caller))).toBe('invalid_input')
  },
)

it('stops one caller’s flood for the rest of the minute, and nobody else', () => {
  const allowed = Array.from({ length: MAX_CALLS_A_MINUTE + 50 }, () => withinRateLimit('flooder', 0)).filter(Boolean)
  expect(allowed).toHaveLength(MAX_CALLS_A_MINUTE)
  expect(withinRateLimit('neighbour', 1)).toBe(true)
  expect(withinRateLimit('flooder', 60_000)).toBe(true)
})
