import { yuan } from '../support/world'
import { expect, test } from './support/fixtures'
import { button } from './support/locators'

const quantityOf = (page, name) => page.getByRole('textbox', { name: `Quantity of ${name}` })

test('Going back: what was changed on a repeated order survives, until it is submitted', async ({
  page,
  world,
  signIn,
}) => {
  const goods = await Promise.all(['Pen', 'Tape'].map((name) => world.addProduct({ name, prices: [10] })))
  const first = await world.submit(goods.map(({ offer }) => world.lineOf(offer)))
  await signIn(world.buyer, '/home')
  const buyAgain = page.getByRole('link', { name: /^Buy again/ })
  await buyAgain.click()
  await quantityOf(page, 'Pen').fill('7')
  await quantityOf(page, 'Pen').blur()
  await page.goBack()
  await buyAgain.click()
  await expect(quantityOf(page, 'Pen')).toHaveValue('7')

  await page.getByRole('button', { name: /^Remove.*Tape/ }).click()
  await expect(page).toHaveURL(/without=/)
  await page.reload()
  await expect(quantityOf(page, 'Pen')).toHaveValue('7')
  await button(page, 'Submit order').click()
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/)
  expect((await world.list('orders')).filter(({ id }) => id !== first.id)).toMatchObject([{ total: yuan(70) }])

  await page.goto(`/checkout?again=${first.id}`)
  await expect(quantityOf(page, 'Pen')).toHaveValue('1')
  await expect(quantityOf(page, 'Tape')).toHaveValue('1')
})

test('A rejected order goes back to the cart, and its goods are followed through a join', async ({
  page,
  world,
  signIn,
}) => {
  const [old, kept, gone] = await Promise.all(
    ['Old chair', 'Office chair', 'Stool'].map((name) => world.addProduct({ name, prices: [300] })),
  )
  const order = await world.submit([world.lineOf(old.offer, 2), world.lineOf(gone.offer)])
  await world.advance(order, 'rejected')
  await world.call(world.catalogAdmin, 'joinProducts', { productId: old.product.id, intoProductId: kept.product.id })
  await world.patch(`offers/${gone.offer.id}`, { active: false })

  await signIn(world.buyer, `/orders/${order.id}`)
  await button(page, 'Edit in cart').dblclick()
  await expect(quantityOf(page, 'Office chair')).toHaveValue('2')
  await expect(page.getByRole('status').filter({ hasText: 'left out' })).toContainText('Stool')

  await button(page, 'Paste codes').click()
  await page.getByLabel('Codes and quantities').fill(`${old.product.code} 1`)
  await button(page, 'Add to cart').click()
  await expect
    .poll(async () => (await world.list('cartLines')).reduce((sum, { quantity }) => sum + quantity, 0))
    .toBe(3)

  await page.goto(`/products/${old.product.id}`)
  await expect(page.getByRole('heading', { name: 'Office chair' }).first()).toBeVisible()
})
