import { expect, test } from './support/fixtures'
import { button } from './support/locators'

test.use({ viewport: { width: 1280, height: 800 }, hasTouch: false })

const menu = (page) => page.getByRole('navigation', { name: 'Main' })

test('At a desk: the side menu works from the keyboard, and the address survives a reload', async ({
  page,
  world,
  signIn,
}) => {
  await world.addProduct({ name: 'Stapler' })
  await signIn(world.approver, '/profile')
  await expect(page.getByRole('heading', { name: 'Adam Approver' })).toBeVisible()

  await menu(page).getByRole('link', { name: 'Approvals' }).press('Enter')
  await expect(page.getByRole('heading', { level: 1, name: 'Approvals' })).toBeFocused()
  await expect(page).toHaveTitle(/Approvals/)
  await expect(menu(page).getByRole('link', { name: 'Approvals' })).toHaveAttribute('aria-current', 'page')

  await page.keyboard.press('/')
  await expect(page.getByRole('searchbox')).toBeFocused()
  await page.keyboard.type('stapler')
  await expect(page).toHaveURL(/\?.*stapler/)
  await page.reload()
  await expect(page.getByRole('link', { name: 'Stapler' })).toBeVisible()
})

test('Long day: old pages are let go, and going back still finds them', async ({ page, world, signIn }) => {
  const names = Array.from({ length: 8 }, (_, index) => `Item ${index + 10}`)
  for (const name of names) await world.addProduct({ name })
  await signIn(world.buyer, '/scenario/office')
  const heading = (name) => page.getByRole('heading', { name, exact: true }).first()

  for (const name of names) {
    await page.getByRole('link', { name }).click()
    await expect(heading(name)).toBeVisible()
    await menu(page).getByRole('link', { name: 'Home' }).click()
    await page.getByRole('link', { name: 'Office supplies' }).click()
  }
  await expect.poll(() => page.locator('ion-router-outlet > .ion-page').count()).toBeLessThanOrEqual(8)

  await page.evaluate((steps) => history.go(-steps), names.length * 3 - 1)
  await expect(heading(names[0])).toBeVisible()
})

test('An order that is opened from Approvals keeps Approvals marked', async ({ page, world, signIn }) => {
  const order = await world.submit(800)
  await signIn(world.approver, '/approvals')
  const marked = menu(page).locator('[aria-current=page]')

  await page.getByRole('link', { name: 'Bella Buyer' }).click()
  await expect(page.getByRole('heading', { name: order.number })).toBeVisible()
  await expect(marked).toContainText('Approvals')

  await page.reload()
  await expect(marked).toContainText('Approvals')
})

test('A department that was added by mistake is deleted from its dialog', async ({ page, world, signIn }) => {
  await world.call(world.orgAdmin, 'saveDepartment', {
    departmentId: null,
    name: 'Typo',
    parentId: null,
    approverUserIds: [],
  })
  await signIn(world.orgAdmin, '/admin/departments')

  await button(page, 'Typo').click()
  await button(page.getByRole('dialog'), 'Delete').click()
  await button(page.getByRole('alertdialog'), 'Delete').click()

  await expect.poll(() => world.list('departments', { name: 'Typo' })).toEqual([])
})
