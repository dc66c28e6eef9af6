import { noticeWrite } from '@/utils/plans/notices'
import { remove } from '@/utils/plans/plan'
import { commitWrites } from '../../functions/core/writer'
import { expect, test } from './support/fixtures'

const tab = (page, name) => page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name })

test('Inbox: a decision arrives with a badge, and a tap opens the order', async ({ page, world, signIn }) => {
  const order = await world.submit(800)
  await signIn(world.buyer, '/inbox')
  await expect(page.getByText('No notices yet')).toBeVisible()

  await world.advance(order, 'rejected')
  await expect(tab(page, 'Inbox')).toContainText('1')
  await expect(page.getByText(`Adam Approver rejected ${order.number}: Not needed`)).toBeVisible()
  await page.getByRole('link', { name: 'Order rejected' }).click()
  await expect(page.getByRole('heading', { name: order.number })).toBeVisible()
  await page.goBack()
  await expect(tab(page, 'Inbox')).toHaveText('Inbox')
})

test('Inbox: every loaded page stays live, with no gap and no repeat', async ({ page, world, signIn }) => {
  const write = (number) => {
    const title = { en: `Notice ${number}`, zh: '' }
    // Pairs share a time, so that a page ends in the middle of a tie.
    const at = Date.UTC(2027, 0, 4) + Math.floor(number / 2)
    return noticeWrite(world.buyer.id, {
      id: `n${number}`,
      enterpriseId: world.enterprise.id,
      title,
      body: title,
      link: '/profile',
      at,
    })
  }
  const numbers = Array.from({ length: 23 }, (_, index) => 32 - index)
  const titles = (shown) => shown.map((number) => `Notice ${number}`)
  const rows = page.getByRole('link', { name: /^Notice/ })
  await commitWrites(numbers.map(write))
  await signIn(world.buyer, '/inbox')
  await expect(rows).toHaveText(titles(numbers.slice(0, 20)))

  await rows.last().scrollIntoViewIfNeeded()
  await expect(rows).toHaveText(titles(numbers))
  await commitWrites([write(40), remove(`users/${world.buyer.id}/inbox`, 'n11')])
  await expect(rows).toHaveText(titles([40, ...numbers.filter((number) => number !== 11)]))

  await page.getByRole('button', { name: 'Mark all read' }).click()
  await expect.poll(() => world.list(`users/${world.buyer.id}/inbox`, { read: false })).toEqual([])
})
