import { expect, it } from 'vitest'
import { readPastedList } from './pastedList'

const read = (text) => readPastedList(text).entries.map(({ code, quantity }) => `${code} ${quantity}`)

it.each([
  ['spaces', 'BG101 5\nGY102   200'],
  ['a spreadsheet', 'BG101\t5\r\nGY102\t200\r\n'],
  ['commas', 'BG101,5\nGY102,200'],
  ['quoted cells', '"BG101","5"\n"GY102","200"'],
  ['semicolons', 'BG101;5\nGY102; 200'],
  ['lower case and empty rows', '\n bg101 5\n\n,,\ngy102 200\n'],
  ['a Chinese keyboard', 'ＢＧ１０１，５\nGY102：２００个'],
  ['times signs', 'BG101 x5\nGY102×200'],
  ['the quantity first', '5 x BG101\n200 GY102'],
  ['units', 'BG101 5 boxes\nGY102 200pcs'],
  ['a numbered list', '1. BG101 5\n2、GY102 200'],
  ['bullets', '- BG101 5\n• GY102 200'],
  ['a spreadsheet’s decimals', 'BG101\t5.00\nGY102\t200.0'],
  ['names between', 'BG101\tA4 copy paper 70 g\t5\nGY102\t安全帽\t200'],
  ['names before', 'A4 paper\tBG101\t5\nHard hat\tGY102\t200'],
  ['a byte order mark', '\ufeffBG101 5\nGY102 200'],
  ['headings', 'Code Quantity\nBG101 5\nGY102 200'],
  ['headings and prices', 'Price,Qty,SKU\n109,5,BG101\n22.50,200,GY102'],
  ['Chinese headings', '序号\t商品编码\t单价\t数量\n1\tBG101\t109\t5\n2\tGY102\t22.5\t200'],
  ['an unknown heading beside a price', '编码\t单价\t本月需求\nBG101\t109\t5\nGY102\t22\t200'],
  ['a Markdown table', '| Code | Qty |\n|---|---|\n| BG101 | 5 |\n| GY102 | 200 |'],
  ['a repeated code', 'BG101 2\nGY102 200\nBG101 3'],
])('reads %s', (_, text) => {
  expect(read(text)).toEqual(['BG101 5', 'GY102 200'])
  expect(readPastedList(text).unreadable).toEqual([])
})

it('reads grouped thousands, and a code alone', () => {
  expect(read('BG101 1,200\nBG102\t1,200\nBG103,"1,200"\nGY102')).toEqual([
    'BG101 1200',
    'BG102 1200',
    'BG103 1200',
    'GY102 null',
  ])
})

it.each([
  'BG101 1.5',
  'BG101 0',
  'BG101 -2',
  'BG101 5 109',
  'BG101 five',
  'BG101 2,000,000',
  'BG101 1,5',
  'BG101 5 GY102',
  'BG101 2万',
  'BG101 2 dozen',
  '请尽快采购',
])('names “%s” rather than guess', (row) =>
  expect(readPastedList(`${row}\nGY102 2`)).toEqual({ entries: [{ code: 'GY102', quantity: 2 }], unreadable: [row] }),
)
