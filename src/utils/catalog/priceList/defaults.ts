/** Chosen so that goods from a list of bare prices can be ordered at once. */
export const DEFAULTS = {
  stock: 9999,
  minQty: 1,
  deliveryDays: 7,
  unit: '件',
  unitEn: 'pc',
  scenario: 'office',
} as const
