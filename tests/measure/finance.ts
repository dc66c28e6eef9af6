// The figures in docs/finance.md: `npx tsx tests/measure/finance.ts`. Linux only, since memory is read from /proc.
import { readFileSync } from 'node:fs'
import { chromium } from '@playwright/test'
import readXlsxFile from 'read-excel-file/node'
import { BUDGETS_PER_CALL } from '@/utils/budget/limits'
import { chunksOf } from '@/utils/data/chunks'
import { set } from '@/utils/plans/plan'
import { DAY_MS } from '@/utils/time/calendar'
import { commitWrites } from '../../functions/core/writer'
import { chromiumOptions } from '../../scripts/lib/chromium'
import { withoutTriggers } from '../../scripts/lib/emulators/hub'
import { runCommand } from '../../scripts/lib/report'
import { startStack } from '../../scripts/lib/stack'
import { signInOn } from '../e2e/support/signIn'
import { receivedOrder, reconcile } from '../support/finance'
import { createWorld } from '../support/world'

const LEDGER_ENTRIES = 100_000

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index))

async function store(writes) {
  for (const some of chunksOf(writes, 2000)) await commitWrites(some)
}

async function timed(label, work) {
  const start = performance.now()
  const result = await work()
  console.log(`${label}: ${((performance.now() - start) / 1000).toFixed(1)} s`)
  return result
}

async function importAndReconcile() {
  const world = await createWorld()
  const departments = await Promise.all(times(200, (index) => world.addDepartment({ name: `D${index}` })))
  const unset = {
    name: null,
    periodStart: null,
    periodEnd: null,
    approvalAbove: null,
    warnPercent: null,
    hardStop: null,
    isDefault: null,
  }
  const rows = departments.map(({ name }, index) => ({ row: index + 2, department: name, allocated: 100, ...unset }))
  await timed('Import of 200 budgets', async () => {
    for (const some of chunksOf(rows, BUDGETS_PER_CALL))
      await world.call(world.finance, 'importBudgets', { rows: some, dryRun: false })
  })
  await timed('Reconciliation of them', () => reconcile(world))
}

/** Every document that the app reads lands in its offline cache, which starts empty. */
function countCachedDocuments() {
  return indexedDB.databases().then(
    (all) =>
      new Promise((resolve) => {
        indexedDB.open(all.find(({ name }) => name.startsWith('firestore')).name).onsuccess = ({
          target: { result },
        }) => {
          const name = [...result.objectStoreNames].find((one) => one.startsWith('remoteDocumentsV'))
          result.transaction(name).objectStore(name).count().onsuccess = ({ target }) => resolve(target.result)
        }
      }),
  )
}

async function dashboardReads(page, orders) {
  const world = await createWorld()
  await receivedOrder(world)
  const [line] = await world.list('spendLines')
  const order = { ...(await world.submit(100)), createdAt: Date.now() - 60 * DAY_MS }
  const sources = { orders: order, splitOrders: order, spendLines: line }
  for (const [collection, source] of Object.entries(sources)) {
    await store(times(orders, (index) => set(collection, { ...source, id: `${source.id}-${index}` })))
  }
  await signInOn(page, world.finance, '/finance')
  for (const name of ['Use against time', 'Old commitments', 'Possible split orders'])
    await page.getByRole('table', { name }).waitFor()
  await page.waitForTimeout(3000)
  console.log(`Dashboard with ${orders} orders: ${await page.evaluate(countCachedDocuments)} documents`)
}

async function peakTabMegabytes(browser) {
  const { processInfo } = await (await browser.newBrowserCDPSession()).send('SystemInfo.getProcessInfo')
  const peakOf = ({ id }) => Number(/VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${id}/status`, 'utf8'))[1]) / 1024
  return Math.round(Math.max(...processInfo.filter(({ type }) => type === 'renderer').map(peakOf)))
}

async function ledgerExport(page, browser) {
  const world = await createWorld()
  await world.submit(100)
  const [first] = await world.ledger()
  const entryOf = (sequence) => ({
    ...first,
    id: `${first.budgetId}_${sequence}`,
    sequence,
    orderNumber: `PO-${sequence}`,
    amount: sequence * 7,
    at: first.at - sequence * 60_000,
  })
  await store(times(LEDGER_ENTRIES, (index) => set('budgetLedger', entryOf(index + 1))))
  await signInOn(page, world.finance, `/budgets/${world.budget.id}`)
  await page.getByRole('table', { name: 'Ledger' }).waitFor()
  console.log(`Tab before the export: ${await peakTabMegabytes(browser)} MB`)
  const download = await timed(`Export of ${LEDGER_ENTRIES} ledger entries`, async () => {
    await page.getByRole('button', { name: 'Export' }).click()
    await page.getByText(/^Exporting [1-9]/).waitFor()
    return page.waitForEvent('download')
  })
  console.log(`Tab at its peak: ${await peakTabMegabytes(browser)} MB`)
  const [{ data }] = await readXlsxFile(await download.path())
  console.log(`Distinct entries in the file: ${new Set(data.slice(1).map((row) => row[3])).size}`)
}

runCommand(async () => {
  const { url, ports } = await startStack()
  async function inBrowser(measure) {
    const browser = await chromium.launch(chromiumOptions())
    const page = await browser.newPage({ baseURL: url, serviceWorkers: 'block' })
    page.setDefaultTimeout(600_000)
    await measure(page, browser).finally(() => browser.close())
  }
  await withoutTriggers(ports.hub, async () => {
    await importAndReconcile()
    for (const orders of [1000, 10_000]) await inBrowser((page) => dashboardReads(page, orders))
    await inBrowser(ledgerExport)
  })
})
