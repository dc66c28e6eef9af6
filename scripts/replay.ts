import { parseArgs } from 'node:util'
import { formatYuan } from '@/utils/money/fen'
import { report, runCommand } from './lib/report'
import { withFirestoreEmulator } from './lib/stack'
import { readReplay } from './replay/readFiles'
import { replayOrders, type ReplayResult } from './replay/replayOrders'

function summarize({ orders, committed }: ReplayResult): string {
  const verdicts = Object.values(orders)
  const count = (verdict: string): number => verdicts.filter((one) => one === verdict).length
  return [
    `${verdicts.length} orders: ${count('approved')} approved, ${count('pending_approval')} pending approval, ${count('blocked')} blocked.`,
    'Committed:',
    ...Object.entries(committed).map(([department, amount]) => `${formatYuan(amount).padStart(18)}  ${department}`),
  ].join('\n')
}

runCommand(async () => {
  const { values, positionals } = parseArgs({ allowPositionals: true, options: { out: { type: 'string' } } })
  const [budgetsFile, ordersFile, extra] = positionals
  if (!budgetsFile || !ordersFile || extra)
    throw new Error('Usage: npm run replay -- BUDGETS.csv ORDERS.csv [--out FILE]')

  const { budgets, orders } = await readReplay(budgetsFile, ordersFile)
  const result = await withFirestoreEmulator(() => replayOrders(budgets, orders))
  report(values.out, result, () => summarize(result))
})
