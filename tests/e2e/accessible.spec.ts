import { everythingOf } from '../support/collections'
import { axeFaults, layoutFaults, usersWords, wordingFaults } from './accessible/checks'
import { goTo, inApp, show, VIEWS } from './accessible/drive'
import { TOURS } from './accessible/tours'
import { expect, test } from './support/fixtures'
import { DEMO_ENTERPRISE_ID, SECOND_ENTERPRISE_ID } from '../../scripts/demo/ids'

test.describe.configure({ mode: 'parallel', timeout: 420_000 })

const wordsOf = async (...ids) => usersWords(await Promise.all(ids.map((id) => everythingOf({ enterprise: { id } }))))

async function faultsInEveryView(page, storedWords) {
  const faults = []
  for (const [name, view] of Object.entries(VIEWS)) {
    await show(page, view)
    const found = [
      ...(await layoutFaults(page)),
      ...(await wordingFaults(page, view, storedWords)),
      ...(view.textPercent ? [] : await axeFaults(page, view)),
    ]
    faults.push(...found.map((fault) => `${name}: ${fault}`))
  }
  return faults
}

for (const [name, tour] of Object.entries(TOURS)) {
  test(`Accessible: ${name} screens, in every size, scheme and language`, async ({ page, world, signIn }) => {
    const { user, stops } = await tour(world)
    const [storedWords] = await Promise.all([wordsOf(user.enterpriseId), signIn(user, '/profile')])
    await show(page, Object.values(VIEWS).at(-1))
    const faults = []
    for (const stop of stops) {
      await goTo(page, stop)
      faults.push(...(await faultsInEveryView(page, storedWords)).map((fault) => `${stop} on ${fault}`))
    }
    expect(faults).toEqual([])
  })
}

test('Accessible: Sign-in, in every size, scheme and language', async ({ page }) => {
  await page.goto('/')
  await expect(page.getByRole('button', { name: 'Lin Xiao' })).toBeVisible()
  expect(await faultsInEveryView(page, await wordsOf(DEMO_ENTERPRISE_ID, SECOND_ENTERPRISE_ID))).toEqual([])
})

test('Accessible: the tours leave out no page', async ({ page, world, signIn }) => {
  const tours = await Promise.all(Object.values(TOURS).map((tour) => tour(world)))
  await signIn(world.buyer, '/profile')
  const unvisited = await inApp(
    page,
    ({ $router }, addresses) => {
      const visited = addresses.map((address) => $router.resolve(address).matched[0].path)
      // The root and redirects show nothing of their own.
      const pages = $router.getRoutes().filter(({ path, redirect }) => path !== '/' && !redirect)
      return pages.map(({ path }) => path).filter((path) => !visited.includes(path))
    },
    tours.flatMap(({ stops }) => stops.map((stop) => [stop].flat()[0])),
  )
  expect(unvisited).toEqual([])
})
