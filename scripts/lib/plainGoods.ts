import type { ProductDetails } from '@/utils/model/listings'

/** For made-up products of which only the name matters. */
export const PLAIN_GOODS: Omit<ProductDetails, 'name'> = {
  scenario: 'office',
  procurementType: 'open_market',
  ...{ nameEn: '', spec: '', specEn: '', unit: 'each', unitEn: '', category: '', categoryEn: '' },
  ...{ brand: '', model: '', barcode: '', imageUrls: [] },
}
