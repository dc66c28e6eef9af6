import { execFile } from 'node:child_process'
import { copyFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { expect, it } from 'vitest'
import { DEDICATED_CALLABLES, SHARED_ENDPOINT } from '@/utils/callables/endpoints'
import { bundleFunctions } from '../../scripts/lib/functionsBundle'
import { projectPath } from '../../scripts/lib/paths'
import { createWorld, yuan } from '../support/world'
import { runScript, tempFolder } from './support'

const run = promisify(execFile)
const folder = tempFolder()

const LOAD_AND_CALL = `
  import { readdirSync } from 'node:fs'
  const functions = await import('./index.js')
  for (const chunk of readdirSync('.').filter((name) => name.endsWith('.js'))) await import('./' + chunk)
  const regions = Object.fromEntries(Object.entries(functions).map(([name, one]) => [name, one.__endpoint.region]))
  const check = await functions.checkBudget.run(JSON.parse(process.argv[1]))
  process.stdout.write(JSON.stringify({ regions, check }), () => process.exit())
`

it(
  'installs the functions bundle outside the checkout, loads all of it and answers a call',
  { timeout: 480_000 },
  async () => {
    const cwd = join(folder, 'functions')
    await bundleFunctions(cwd, 'europe-west1')
    await run('npm', ['install', '--prefix', cwd, '--prefer-offline', '--no-audit', '--no-fund'], { cwd })

    const world = await createWorld()
    const input = {
      budgetId: world.budget.id,
      lines: [world.lineOf((await world.addProduct({ prices: [300] })).offer)],
    }
    const request = JSON.stringify({ data: { input, attemptId: 'bundled' }, auth: { uid: world.buyer.id, token: {} } })
    const { stdout } = await run(process.execPath, ['--input-type=module', '-e', LOAD_AND_CALL, request], {
      cwd,
      env: { ...process.env, NODE_PATH: '' },
    })

    const { regions, check } = JSON.parse(stdout)
    expect(Object.keys(regions)).toEqual(expect.arrayContaining([...DEDICATED_CALLABLES, SHARED_ENDPOINT]))
    expect(new Set(Object.values(regions).flat())).toEqual(new Set(['europe-west1']))
    expect(check).toMatchObject({ total: yuan(300), decision: { outcome: 'approved' } })
  },
)

it('says what is missing before it deploys anything', async () => {
  const env = { PROCUREMENT_DEPLOY_CONFIG: join(folder, 'deploy.config.json') }
  expect(await runScript('deploy', [], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('deploy.config.json is missing'),
  })
  copyFileSync(projectPath('deploy.config.example.json'), env.PROCUREMENT_DEPLOY_CONFIG)
  expect(await runScript('deploy', [], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('firebase.projectId must be filled in'),
  })
})
