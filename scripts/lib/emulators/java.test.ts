import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { afterEach, expect, it, vi } from 'vitest'
import { findJava } from './java'

vi.mock('node:child_process')
afterEach(() => vi.unstubAllEnvs())

const everyJavaSays = (stderr) => vi.mocked(spawnSync).mockReturnValue({ stderr })

it.each([[null], ['java version "1.8.0_452"'], ['openjdk version "17.0.15" 2025-04-15']])(
  'says what to install when Java answers %s',
  (answer) => {
    everyJavaSays(answer)
    expect(findJava).toThrow(/^The Firebase emulators need Java 21 or later: install it/)
  },
)

it('prefers JAVA_HOME', () => {
  vi.stubEnv('JAVA_HOME', 'chosen')
  everyJavaSays('openjdk version "21" 2023-09-19')
  expect(findJava()).toBe(join('chosen', 'bin'))
})
