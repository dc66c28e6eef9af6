import { createAccount } from '../support/world'
import { expect, test } from './support/fixtures'

test('a tab shows its last rows before Firebase has loaded, and the true ones after', async ({
  page,
  world,
  signIn,
}) => {
  const earlier = await world.submit(100)
  await signIn(world.buyer, '/orders')
  await expect(page.getByRole('link', { name: earlier.number })).toBeVisible()
  await page.goto('about:blank')
  const later = await world.submit(100)

  let letFirebaseLoad
  const held = new Promise((resolve) => (letFirebaseLoad = resolve))
  await page.route('**/assets/firebase-*.js', (route) => held.then(() => route.continue()))
  await page.goto('/orders', { waitUntil: 'commit' })
  await expect(page.getByRole('link', { name: earlier.number })).toBeVisible()
  await expect(page.getByRole('link', { name: later.number })).toBeHidden()

  letFirebaseLoad()
  await expect(page.getByRole('link', { name: later.number })).toBeVisible()
})

test("an employee's emailed link ends on Sign-in, with the failure", async ({ page, world }) => {
  await createAccount(world.buyer, world.enterprise.providerId)
  await page.goto('/')
  await page.getByRole('button', { name: 'Supplier? Sign in by email' }).click()
  await page.getByLabel('Email').fill(world.buyer.email)
  await page.getByRole('button', { name: 'Email me a sign-in link' }).click()
  await page.getByRole('button', { name: /open the link/ }).click()

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible()
})
