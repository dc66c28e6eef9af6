import { readFileSync } from 'node:fs'
import { MAX_ORDER_LINES, MAX_QUANTITY } from '@/utils/limits'
import type { Fen } from '@/utils/money/fen'
import { YES_OR_NO } from '@/utils/tables/columnReader'
import { readFile, type RecordFormat } from '@/utils/tables/readRecords'
import type { Numbered } from '@/utils/tables/types'
import { userPath } from '../lib/report'

export interface BudgetRow {
  department: string
  allocated: Fen
  approvalAbove: Fen
  hardStop: boolean
}

export interface OrderRow {
  order: string
  department: string
  supplier: string
  item: string
  quantity: number
  unitPrice: Fen
}

export interface ReplayOrder {
  name: string
  budget: BudgetRow
  lines: Numbered<OrderRow>[]
}

const SHOWN_PROBLEMS = 10
// Names decide nothing in a replay, so a long one is no reason to refuse a file.
const LONGEST_NAME = 2000

const budgetFormat: RecordFormat<keyof BudgetRow, BudgetRow> = {
  columns: {
    department: { label: { en: 'Department', zh: '部门' }, aliases: ['dept'], required: true },
    allocated: { label: { en: 'Allocated', zh: '预算金额' }, aliases: [], required: true },
    approvalAbove: { label: { en: 'Approval above', zh: '审批起点' }, aliases: [], required: true },
    hardStop: { label: { en: 'Hard stop', zh: '超支拦截' }, aliases: [], required: true },
  },
  readRow: (cells) => ({
    department: cells.text('department'),
    allocated: cells.amount('allocated'),
    approvalAbove: cells.amount('approvalAbove'),
    hardStop: cells.has('hardStop') ? cells.choice('hardStop', YES_OR_NO) : true,
  }),
  identityOf: (row) => row.department,
}

const orderFormat: RecordFormat<keyof OrderRow, OrderRow> = {
  columns: {
    order: { label: { en: 'Order', zh: '订单号' }, aliases: ['order number', 'order id', '订单'], required: true },
    department: budgetFormat.columns.department,
    supplier: { label: { en: 'Supplier', zh: '供应商' }, aliases: ['vendor'] },
    item: { label: { en: 'Item', zh: '商品' }, aliases: ['product'] },
    quantity: { label: { en: 'Quantity', zh: '数量' }, aliases: ['qty'], required: true },
    unitPrice: { label: { en: 'Unit price', zh: '单价' }, aliases: ['price'], required: true },
  },
  readRow: (cells) => ({
    order: cells.text('order'),
    department: cells.text('department'),
    supplier: cells.text('supplier', LONGEST_NAME),
    item: cells.text('item', LONGEST_NAME),
    quantity: cells.wholeNumber('quantity', 1, MAX_QUANTITY),
    unitPrice: cells.amount('unitPrice'),
  }),
}

/** Leaving a row out would change every later decision, so one bad row refuses the file. */
function refuseRows(file: string, problems: { row: number; reason: string }[]): void {
  if (problems.length === 0) return
  const shown = problems.slice(0, SHOWN_PROBLEMS).map(({ row, reason }) => `${file}, row ${row}: ${reason}`)
  if (problems.length > SHOWN_PROBLEMS) shown.push(`…and ${problems.length - SHOWN_PROBLEMS} more.`)
  throw new Error(shown.join('\n'))
}

async function readRows<Key extends string, Row extends object>(
  file: string,
  format: RecordFormat<Key, Row>,
): Promise<Numbered<Row>[]> {
  const { rows, skipped, errors } = await readFile(readFileSync(userPath(file)), format).catch((error: Error) =>
    Promise.reject(new Error(`${file}: ${error.message}`)),
  )
  refuseRows(
    file,
    errors.map(({ row, reason }) => ({ row, reason: reason.en })),
  )
  for (const { row, reason } of skipped) console.error(`${file}, row ${row} was skipped: ${reason.en}`)
  return rows
}

const loosely = (name: string): string => name.normalize('NFKC').toLowerCase().replace(/\.$/, '')

function budgetFor(department: string, budgets: BudgetRow[]): BudgetRow | undefined {
  const alike = budgets.filter((budget) => loosely(budget.department) === loosely(department))
  return alike.length === 1 ? alike[0] : alike.find((budget) => budget.department === department)
}

/** An order takes its place from its first row, wherever its other rows are. */
export async function readReplay(
  budgetsFile: string,
  ordersFile: string,
): Promise<{ budgets: BudgetRow[]; orders: ReplayOrder[] }> {
  const budgets = await readRows(budgetsFile, budgetFormat)
  const orders = new Map<string, ReplayOrder>()
  const place = (line: Numbered<OrderRow>): string | null => {
    const budget = budgetFor(line.department, budgets)
    if (!budget) return `"${line.department}" has no budget in ${budgetsFile}.`
    const order = orders.get(line.order) ?? { name: line.order, budget, lines: [] }
    orders.set(order.name, order)
    if (order.budget !== budget) return `Order ${order.name} already belongs to "${order.budget.department}".`
    return order.lines.push(line) === MAX_ORDER_LINES + 1
      ? `Order ${order.name} has more than ${MAX_ORDER_LINES} lines.`
      : null
  }
  const problems = (await readRows(ordersFile, orderFormat)).flatMap((line) => {
    const reason = place(line)
    return reason ? { row: line.row, reason } : []
  })
  refuseRows(ordersFile, problems)
  return { budgets, orders: [...orders.values()] }
}
