import { afterEach, beforeEach, describe, expect, it } from 'vitest'
import { OFFERS_PER_STEP } from '@/utils/catalog/admin/suppliers'
import { detailsOf, NO_DETAILS } from '@/utils/catalog/details'
import { expectConsistentCatalog, importLines } from '../support/catalog'
import { createWorld, reasonOf, refusalOf, yuan } from '../support/world'

let world
beforeEach(async () => void (world = await createWorld()))
afterEach(() => expectConsistentCatalog(world))

const admin = (name, input) => world.call(world.catalogAdmin, name, input)
const productOf = ({ productId }) => world.read(`products/${productId}`)
const offerOf = ({ id }) => world.read(`offers/${id}`)
const stapler = { ...NO_DETAILS, productId: null, code: '', name: '订书机', unit: '个', category: '文具' }
const categories = async () => (await world.read(`scenarios/${world.enterprise.id}_office`)).categories.open_market

describe('products', () => {
  it('can be ordered once made and given an offer', async () => {
    const { productId } = await admin('saveProduct', stapler)
    const terms = { unitPrice: yuan(12), stock: 5, minQty: 1, deliveryDays: 2 }
    const { offerId } = await admin('addOffer', { productId, supplierId: world.suppliers[0].id, ...terms })
    expect(await productOf({ productId })).toMatchObject({
      code: 'P000001',
      sortNames: { zh: 'ding shu ji' },
      lowestPrice: yuan(12),
      offerCount: 1,
    })
    expect(await world.submit([world.lineOf(await offerOf({ id: offerId }), 2)])).toMatchObject({ total: yuan(24) })
  })

  it('lists a category for as long as a product on sale has it', async () => {
    const [first, second] = [await admin('saveProduct', stapler), await admin('saveProduct', stapler)]
    await admin('saveProduct', { ...stapler, ...first, category: 'a.b/装订', categoryEn: 'Binding' })
    expect(await categories()).toEqual({ 文具: '', 'a.b/装订': 'Binding' })
    await admin('setProductActive', { ...second, active: false })
    expect(await categories()).toEqual({ 'a.b/装订': 'Binding' })
  })

  it("carries a new name to the offers, and keeps the product's code and type", async () => {
    const { product, offer } = await world.addProduct()
    const input = { ...detailsOf(product), productId: product.id, code: '', name: 'Recycled paper' }
    await admin('saveProduct', input)
    expect([(await offerOf(offer)).productName, (await productOf(offer)).code]).toEqual([
      'Recycled paper',
      product.code,
    ])
    expect(await reasonOf(admin('saveProduct', { ...input, procurementType: 'internal' }))).toBe('product_type_fixed')
  })

  it.each([
    [{ code: 'st-1' }, 'product_code_taken'],
    [{ code: 'P000777' }, 'product_code_taken'],
    [{ barcode: '12' }, 'invalid_barcode'],
    [{ imageUrls: ['javascript:alert(1)'] }, 'invalid_image'],
    [{ name: ' ' }, 'required'],
  ])('refuses %j', async (fields, reason) => {
    await admin('saveProduct', { ...stapler, code: 'ST-1' })
    expect(await reasonOf(admin('saveProduct', { ...stapler, ...fields }))).toBe(reason)
  })

  it('cannot be ordered while archived, and can again once restored', async () => {
    const { offer } = await world.addProduct()
    await admin('setProductActive', { productId: offer.productId, active: false })
    expect(await reasonOf(world.submit([world.lineOf(offer)]))).toBe('offer_unavailable')
    await admin('setProductActive', { productId: offer.productId, active: true })
    expect((await world.submit([world.lineOf(offer)])).status).toBe('approved')
  })

  it("is closed to buyers, suppliers and another enterprise's administrator", async () => {
    const { offer } = await world.addProduct()
    const archive = (user) =>
      reasonOf(world.call(user, 'setProductActive', { productId: offer.productId, active: false }))
    const people = [world.buyer, world.supplier, (await createWorld()).catalogAdmin]
    expect(await Promise.all(people.map(archive))).toEqual(['not_allowed', 'not_allowed', 'not_found'])
  })
})

describe('offers', () => {
  it('keeps the lowest price and count through repricing, selling out and archiving', async () => {
    const { offers } = await world.addProduct({ prices: [10, 12, 15] })
    await admin('changeOffer', { offerId: offers[0].id, unitPrice: yuan(14) })
    expect(await productOf(offers[0])).toMatchObject({ lowestPrice: yuan(12), offerCount: 3 })
    await admin('changeOffer', { offerId: offers[1].id, stock: 0 })
    await admin('setOfferActive', { offerId: offers[0].id, active: false })
    expect(await productOf(offers[0])).toMatchObject({ lowestPrice: yuan(15), offerCount: 1 })
    expect((await offerOf(offers[0])).priceHistory.map((point) => point.unitPrice)).toEqual([yuan(10), yuan(14)])
    expect(await world.list('auditTrail', { subject: 'price' })).toMatchObject([
      { actorId: world.catalogAdmin.id, changes: [{ field: 'unitPrice', before: yuan(10), after: yuan(14) }] },
    ])
  })

  it('takes one offer from a supplier, of the right type', async () => {
    const { product } = await world.addProduct()
    const add = ({ id }) =>
      reasonOf(
        admin('addOffer', {
          productId: product.id,
          supplierId: id,
          unitPrice: 1,
          stock: 1,
          minQty: 1,
          deliveryDays: 1,
        }),
      )
    expect([await add(world.suppliers[0]), await add(world.internalStore)]).toEqual([
      'supplier_offers_already',
      'supplier_of_other_type',
    ])
  })

  it('loses no reservation to edits made at the same time', async () => {
    const { offer } = await world.addProduct({ prices: [1], offers: [{ stock: 10 }] })
    const edits = [3, 4, 5].map((deliveryDays) => admin('changeOffer', { offerId: offer.id, deliveryDays }))
    await Promise.all([world.submit([world.lineOf(offer, 10)]), ...edits])
    expect([(await offerOf(offer)).stock, (await productOf(offer)).lowestPrice]).toEqual([0, null])
  })

  it('refuses a stock figure typed before an order took some', async () => {
    const { offer } = await world.addProduct({ prices: [1], offers: [{ stock: 10 }] })
    await world.submit([world.lineOf(offer, 4)])
    const refusal = await refusalOf(admin('changeOffer', { offerId: offer.id, stock: 20, stockSeen: 10 }))
    expect(refusal).toMatchObject({ reason: 'stock_moved', params: { stock: 6 } })
  })
})

describe("a supplier's own prices", () => {
  let offer, rival
  beforeEach(async () => void ([offer, rival] = (await world.addProduct({ prices: [10, 12] })).offers))
  const ask = (price, more = {}) =>
    world.call(world.supplier, 'changeOffer', { offerId: offer.id, unitPrice: yuan(price), ...more })
  const decide = (price, accept) => admin('decidePriceRise', { offerId: offer.id, proposedPrice: yuan(price), accept })

  it('holds a rise back, but not the stock sent with it', async () => {
    expect(await ask(13, { stock: 7 })).toEqual({ riseWaits: true })
    expect(await offerOf(offer)).toMatchObject({ unitPrice: yuan(10), proposedPrice: yuan(13), stock: 7 })
    expect(await world.list(`users/${world.catalogAdmin.id}/inbox`)).toMatchObject([{ link: '/catalog?view=rises' }])
  })

  it.each([
    [true, 13, 12],
    [false, 10, 10],
  ])('with accept %s the price is ¥%i', async (accept, price, lowest) => {
    await ask(13)
    await decide(13, accept)
    expect(await offerOf(offer)).toMatchObject({ unitPrice: yuan(price), proposedPrice: null })
    expect((await productOf(offer)).lowestPrice).toBe(yuan(lowest))
    expect(await world.list(`users/${world.supplier.id}/inbox`)).toHaveLength(1)
  })

  it('accepts only the price that the administrator saw', async () => {
    await ask(11)
    await ask(99)
    expect(await reasonOf(decide(11, true))).toBe('price_rise_changed')
  })

  it('applies a fall at once, which withdraws a rise', async () => {
    await ask(13)
    await ask(9)
    expect(await offerOf(offer)).toMatchObject({ unitPrice: yuan(9), proposedPrice: null })
  })

  it("cannot touch a rival's offer or accept its own rise", async () => {
    await ask(13)
    expect(await reasonOf(ask(1, { offerId: rival.id }))).toBe('not_found')
    const own = { offerId: offer.id, proposedPrice: yuan(13), accept: true }
    expect(await reasonOf(world.call(world.supplier, 'decidePriceRise', own))).toBe('not_allowed')
  })
})

describe('suppliers', () => {
  const save = ({ id, name, kind }, fields) =>
    admin('saveSupplier', { supplierId: id, name, kind, active: true, ...fields })

  it('takes its offers away when archived, and brings back only those', async () => {
    const [kept, dropped] = [await world.addProduct({ prices: [10, 12] }), await world.addProduct()]
    await admin('setOfferActive', { offerId: dropped.offer.id, active: false })
    await save(world.suppliers[0], { active: false })
    expect(await productOf(kept.offer)).toMatchObject({ lowestPrice: yuan(12), offerCount: 1 })
    expect(await reasonOf(admin('setOfferActive', { offerId: kept.offer.id, active: true }))).toBe(
      'supplier_is_archived',
    )
    await save(world.suppliers[0])
    expect([(await offerOf(kept.offer)).active, (await offerOf(dropped.offer)).active]).toEqual([true, false])
  })

  it('carries a new name to more offers than one step holds', async () => {
    const lines = Array.from({ length: OFFERS_PER_STEP + 5 }, (_, index) => `Bolt ${index},Alder Office,1`)
    await importLines(world, ['Name,Supplier,Price', ...lines])
    const { supplierId, finished } = await save(world.suppliers[0], { name: 'Alder Group' })
    expect([finished, (await admin('continueSupplierChange', { supplierId })).finished]).toEqual([false, true])
    expect(await world.list('offers', { supplierName: 'Alder Group' })).toHaveLength(lines.length)
  })

  it('takes no order from the moment that its archiving begins, and takes them again once restored', async () => {
    const lines = Array.from({ length: OFFERS_PER_STEP + 1 }, (_, index) => `Bolt ${index},Alder Office,1`)
    await importLines(world, ['Name,Supplier,Price', ...lines])
    await save(world.suppliers[0], { active: false })
    const [notReached] = await world.list('offers', { active: true })
    expect(await reasonOf(world.submit([world.lineOf(notReached)]))).toBe('offer_unavailable')

    await save(world.suppliers[0])
    expect(await world.submit([world.lineOf(notReached)])).toMatchObject({ status: 'approved' })
  })

  it('refuses a name that is taken, and a change of kind', async () => {
    expect(await reasonOf(save(world.suppliers[0], { name: 'Birch Trading' }))).toBe('supplier_name_taken')
    expect(await reasonOf(save(world.suppliers[0], { kind: 'internal' }))).toBe('supplier_kind_fixed')
  })
})
