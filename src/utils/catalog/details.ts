import { scenarioCodeOf, type Product } from '../model/catalog'
import type { ProductDetails } from '../model/listings'

export const NO_DETAILS: ProductDetails = {
  scenario: 'office',
  procurementType: 'open_market',
  name: '',
  nameEn: '',
  spec: '',
  specEn: '',
  unit: '',
  unitEn: '',
  category: '',
  categoryEn: '',
  brand: '',
  model: '',
  barcode: '',
  imageUrls: [],
}

export function detailsOf(product: Product): ProductDetails {
  const { procurementType, name, nameEn, spec, specEn, unit, unitEn, category, categoryEn } = product
  const { brand, model, barcode, imageUrls } = product
  const wording = { name, nameEn, spec, specEn, unit, unitEn, category, categoryEn }
  return { scenario: scenarioCodeOf(product.scenarioId), procurementType, ...wording, brand, model, barcode, imageUrls }
}
