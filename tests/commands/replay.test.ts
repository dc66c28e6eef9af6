import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, it } from 'vitest'
import writeExcelFile from 'write-excel-file/node'
import { planReplay } from '../../scripts/replay/planReplay'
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
  expect(await replayOrders(budgets, planReplay(orders).orders)).toEqual({
    orders: { A: 'approved', B: 'blocked', C: 'approved', D: 'blocked', E: 'pending_approval', F: 'approved' },
    committed: { IT: 1000_00, 'Sales, North': 2401_00, Idle: 0 },
  })
})

it('decides on its total what cannot be ordered line by line, and names what is no order', async () => {
  const filed = await readReplay(
    ...files(
      ...['-5.00', '(5.00)', '5.00-', '¥-5'].map((price, index) => `R${index},IT,Alder,Pens,1,${price}`),
      'R4,IT,Alder,Pens,-2,5',
      'Lost,HR,Alder,Pens,1,5',
      ...Array(300).fill('Long,IT,Alder,Pens,1,2'),
      `Net,IT,${'Alder '.repeat(900)},Desk,1,450`,
      'Net,IT,Alder,Discount,1,-50',
      'Zero,IT,Alder,Pens,0,5',
      'Over,IT,Alder,Clip,1,0.01',
    ),
  )
  const { orders, leftOut, folded } = planReplay(filed.orders)
  expect(leftOut.map(({ row }) => row)).toEqual([2, 3, 4, 5, 6, 7])
  expect(folded.map(({ order }) => order)).toEqual(['Long', 'Net', 'Zero'])
  expect(await replayOrders(filed.budgets, orders)).toMatchObject({
    orders: { Long: 'pending_approval', Net: 'approved', Zero: 'approved', Over: 'blocked' },
    committed: { IT: 1000_00 },
  })
})

it.each([
  ['two minus signs', ['A,IT,Alder,Pens,-1,-5'], /row 2: .*both negative/],
  ['a word for a price', ['A,IT,Alder,Pens,1,(tbc)'], /row 2: .*\(tbc\)/],
  ['part of a fen', ['A,IT,Alder,Pens,1,0.001'], /row 2: .*0\.001/],
  [
    'one order in two departments',
    ['A,IT,Alder,Pens,1,5', 'A,Idle,Alder,Pens,1,5'],
    /row 3: Order A already belongs to "IT"/,
  ],
])('names the row with %s', async (_, rows, message) => {
  await expect(readReplay(...files(...rows))).rejects.toThrow(message)
})

it('does not start on a workbook whose orders go on in another sheet', async () => {
  const [budgets, orders] = files()
  const data = (order) => [
    ['order', 'department', 'quantity', 'unitPrice'],
    [order, 'IT', 1, 5],
  ]
  await writeExcelFile(['May', 'June'].map((sheet) => ({ sheet, data: data(sheet) }))).toFile(orders)
  await expect(readReplay(budgets, orders)).rejects.toThrow(/“May” and “June”/)
})

it('runs as a command, with emulators of its own', async () => {
  const { code, output } = await runScript('replay', files('A,IT,Alder,Pens,1,800', 'B,IT,Alder,Pens,1,-8'))
  expect(output).toContain('row 3: Order B is left out')
  expect(output).toContain('0 approved, 1 pending approval, 0 blocked')
  expect(code).toBe(0)
})
