export interface Unit {
  symbol: string
  /** Units of one dimension can be compared. */
  dimension: string
  /** In the dimension's smallest common unit. */
  size: number
}

export const PACK = 'pack'

/** For each dimension: a unit's size, then its symbol and other spellings. */
const SPELLINGS: Record<string, [number, string][]> = {
  length: [
    [1, 'mm millimeter millimetre 毫米'],
    [10, 'cm centimeter centimetre 厘米 公分'],
    [25.4, 'in inch inche inc " 英寸 寸'],
    [304.8, "ft foot feet ' 英尺"],
    [914.4, 'yd yard 码'],
    [1000, 'm meter metre 米'],
  ],
  area: [[1, 'sqft sf squarefeet squarefoot squareft sqfeet sqfoot sq']],
  space: [[1, 'cuft cf cubicfeet cubicfoot cubicft cufeet cu cubic']],
  volume: [
    [1, 'ml milliliter millilitre 毫升'],
    [946, 'qt quart'],
    [1000, 'l liter litre 升'],
    [3785, 'gal gallon galon 加仑'],
  ],
  weight: [
    [1, 'g gram gsm 克'],
    [28.35, 'oz ounce floz'],
    [453.6, 'lb pound 磅'],
    [500, '斤'],
    [1000, 'kg kilogram 千克 公斤'],
  ],
  storage: [
    [0.001, 'mb'],
    [1, 'gb gig gigabyte'],
    [1000, 'tb terabyte'],
  ],
  power: [
    [1, 'w watt 瓦'],
    [1000, 'kw kilowatt 千瓦'],
  ],
  frequency: [
    [1, 'mhz'],
    [1000, 'ghz'],
  ],
  charge: [
    [1, 'mah 毫安'],
    [1000, 'ah'],
  ],
  voltage: [[1, 'v volt 伏']],
  current: [[1, 'amp ampere']],
  heat: [[1, 'btu']],
  pressure: [[1, 'psi']],
  horsepower: [[1, 'hp horsepower']],
  gauge: [[1, 'gauge ga guage awg']],
  angle: [[1, 'degree deg ° 度']],
  airflow: [[1, 'cfm']],
  speed: [[1, 'rpm']],
  resolution: [[1, 'mp megapixel']],
  ports: [[1, 'port 口']],
  layers: [[1, 'ply 层']],
  sockets: [[1, 'outlet 位 插位']],
  sheets: [[1, 'sheet 张 页 抽']],
  [PACK]: [
    [1, 'pack pk pck ct count pc piece 支 个 只 包 盒 卷 本 瓶 袋 双 副 片 枚 节 粒 罐 件 把 条 块 桶 箱 提 根'],
  ],
}

const UNITS = new Map<string, Unit>()
for (const [dimension, units] of Object.entries(SPELLINGS)) {
  for (const [size, list] of units) {
    const spellings = list.split(' ')
    const unit = { symbol: spellings[0]!, dimension, size }
    for (const spelling of spellings) {
      UNITS.set(spelling, unit)
      if (/^[a-z]{2}/.test(spelling)) UNITS.set(`${spelling}s`, unit)
    }
  }
}

export function unitNamed(spelling: string): Unit | undefined {
  return UNITS.get(spelling)
}
