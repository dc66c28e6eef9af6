import { expect, test } from './support/fixtures'

const results = (page) => page.getByRole('list', { name: 'Products' }).getByRole('link')

test('Search: pinyin, initials and typos find products, new ones appear, and it works offline', async ({
  page,
  context,
  world,
  signIn,
}) => {
  await world.addProduct({ name: '文达 省力订书机', prices: [12] })
  await world.addProduct({ name: 'Whiteboard marker', prices: [10] })
  await signIn(world.buyer, '/home')
  const box = page.getByRole('searchbox')

  await box.pressSequentially('dingshuji')
  await expect(results(page)).toHaveText([/订书机/])
  await box.fill('white bord markers')
  await expect(results(page)).toHaveText([/Whiteboard marker/])

  await world.addProduct({ name: 'Whiteboard marker, chisel tip', prices: [15] })
  await expect(results(page)).toHaveCount(2)

  await context.setOffline(true)
  await box.fill('dsj')
  await expect(results(page)).toHaveText([/订书机/])
})
