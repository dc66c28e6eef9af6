import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import { readReplay } from '../../scripts/replay/readFiles'
import { replayOrders } from '../../scripts/replay/replayOrders'
import { runScript, tempFolder } from './support'

const folder = tempFolder()
const BUDGETS =
  'department,allocated,approvalAbove,hardStop\nIT,1000,500,true\n"Sales, North",100,50,false\nIdle,0,0,true'

function files(...orderRows) {
  const [budgets, orders] = ['budgets.csv', 'orders.csv'].map((name) => join(folder, name))
  writeFileSync(budgets, BUDGETS)
  writeFileSync(orders, ['order,department,supplier,item,quantity,unitPrice', ...orderRows].join('\n'))
  return [budgets, orders]
}

it('decides each order in file order, and reads what is committed back', async () => {
  const { budgets, orders } = await readReplay(
    ...files(
      'A,IT,Alder,Pens,3,100.10',
      'B,IT,Alder,Desk,1,600',
      'A,it,Birch,Pens,1,199.70',
      'C,IT,Alder,Pens,1,500',
      'D,IT,Alder,Clip,1,0.01',
      'E,"Sales, North",,,2,"1,200.50"',
      'F,IT,Alder,Sample,1,0',
    ),
  )
  expect(await replayOrders(budgets, orders)).toEqual({
    orders: { A: 'approved', B: 'blocked', C: 'approved', D: 'blocked', E: 'pending_approval', F: 'approved' },
    committed: { IT: 1000_00, 'Sales, North': 2401_00, Idle: 0 },
  })
})

it.each([
  ['a refund', ['A,IT,Alder,Pens,1,-5.00'], /row 2: .*-5\.00/],
  ['no quantity', ['A,IT,Alder,Pens,0,5'], /row 2: .*Quantity/],
  ['part of a fen', ['A,IT,Alder,Pens,1,0.001'], /row 2: .*0\.001/],
  ['a department with no budget', ['A,HR,Alder,Pens,1,5'], /row 2: "HR" has no budget/],
  [
    'one order in two departments',
    ['A,IT,Alder,Pens,1,5', 'A,Idle,Alder,Pens,1,5'],
    /row 3: Order A already belongs to "IT"/,
  ],
  ['too many lines', Array(101).fill('A,IT,Alder,Pens,1,5'), /row 102: Order A has more than 100 lines/],
])('names the row with %s', async (_, rows, message) => {
  await expect(readReplay(...files(...rows))).rejects.toThrow(message)
})

it('runs as a command, with emulators of its own', async () => {
  const { code, output } = await runScript('replay', files('A,IT,Alder,Pens,1,800'))
  expect(output).toContain('0 approved, 1 pending approval, 0 blocked')
  expect(code).toBe(0)
})
