import { Linter } from 'eslint'
import { expect, it } from 'vitest'
import { projectPath } from '../lib/paths'
import { importTable } from './importTable.js'

const config = { plugins: { layout: { rules: { table: importTable } } }, rules: { 'layout/table': 'error' } }
const problems = (file, code) => new Linter({ cwd: projectPath() }).verify(code, config, projectPath(file))

it.each([
  ['src/utils/money/a.js', "import 'vue'"],
  ['src/utils/money/a.js', "import 'node:fs'"],
  ['src/utils/money/a.js', "export * from '../../services/ids'"],
  ['src/components/a.js', "import '@/composables/useFiles'"],
  ['src/composables/a.js', "import('@capacitor/share')"],
  ['src/pages/a.js', "import '@/services/ids'"],
  ['src/pages/a.js', "import 'firebase/auth'"],
  ['functions/a.js', "import '../src/services/ids'"],
  ['src/stores/a.js', ''],
])('refuses in %s: %s', (file, code) => {
  expect(problems(file, code)).toMatchObject([{ ruleId: 'layout/table' }])
})

it.each([
  ['src/pages/orders/a.js', "import '@/composables/useFiles'; import '../routes'; import 'vue'"],
  ['src/services/a.js', "import 'firebase/auth'; import '@/utils/limits'"],
  ['functions/orders/a.js', "import 'firebase-admin/auth'; import '@/utils/limits'; import '../core/reader'"],
  ['src/main.js', "import './services/ids'"],
])('allows in %s: %s', (file, code) => {
  expect(problems(file, code)).toEqual([])
})
