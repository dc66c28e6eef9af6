import { expect, it } from 'vitest'
import { readFile } from '../tables/readRecords'
import budgets from './kinds/budgets'

const read = (...lines) => readFile(new TextEncoder().encode(lines.join('\n')), budgets)

it('needs only a department and an amount', async () => {
  const { rows } = await read('department,allocated,approvalAbove,hardStop', 'IT,"1,200.50",500,false')
  expect(rows).toMatchObject([
    { department: 'IT', name: null, periodStart: null, allocated: 120050, approvalAbove: 50000, hardStop: false },
  ])
})

it('reads Chinese headings, dates, years and shares as people write them', async () => {
  const { rows, errors } = await read(
    '部门,预算名称,年度,开始日期,结束日期,已用金额,预算金额（万元）,预警比例',
    '行政部,办公,,2027年1月5日,2027/6/30,1,1.5,85%',
    '行政部,,2027年,,,1,2,0.8',
  )
  expect(errors).toEqual([])
  expect(rows).toMatchObject([
    { name: '办公', periodStart: '2027-01-05', periodEnd: '2027-06-30', allocated: 15_000_00, warnPercent: 85 },
    { name: '行政部', periodStart: '2027-01-01', periodEnd: '2027-12-31', allocated: 20_000_00, warnPercent: 80 },
  ])
})

it('guesses neither at an ambiguous date nor between two rows for one budget', async () => {
  const { rows, errors } = await read(
    'Department,Start,Allocated',
    'IT,03/04/2027,100',
    'Sales,2027-01-01,100',
    'sales,2027-01-01,200',
  )
  expect([rows, errors.map(({ row }) => row)]).toEqual([[], [2, 3, 4]])
})
