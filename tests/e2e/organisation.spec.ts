import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { newId } from '../../functions/core/database'
import { editPerson } from '../support/organisation'
import { expect, test } from './support/fixtures'
import { button, shown } from './support/locators'

const dialogOf = (page) => page.getByRole('dialog')

async function fillDialog(page, fields, submit = 'Save') {
  for (const [label, value] of Object.entries(fields))
    await dialogOf(page).getByRole('textbox', { name: label, exact: true }).fill(value)
  await button(dialogOf(page), submit).click()
  await expect(dialogOf(page)).toBeHidden()
}

async function importFile(page, lines) {
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) }
  await page.locator('input[type=file]').setInputFiles(file)
  await page.getByRole('button', { name: /^Import \d/ }).click()
  await expect(shown(page, 'Import finished')).toBeVisible()
}

test('New company: from the command to a received order, with no demo data', async ({ browser, pageErrors }) => {
  test.slow()
  const code = `acme-${newId().slice(0, 8).toLowerCase()}`
  const addressOf = (name) => `${name}@${code}.example.com`
  const founding = ['--name', 'Acme Ltd', '--code', code, '--admin', addressOf('ida'), '--admin-name', 'Ida']
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    'scripts/createEnterprise.ts',
    ...founding,
  ])
  const [link] = /\/\?company=\S+/.exec(stdout)

  const contexts = []
  async function openSignIn() {
    const context = await browser.newContext()
    contexts.push(context)
    context.on('weberror', (event) => pageErrors.push(String(event.error().stack)))
    const page = await context.newPage()
    await page.goto(link)
    return page
  }
  async function firstSignIn(name) {
    const page = await openSignIn()
    await button(page, 'Sign in with company account').click()
    await dialogOf(page).getByLabel('Email').fill(addressOf(name))
    await button(dialogOf(page), 'Sign in').click()
    await expect(page.getByRole('navigation', { name: 'Main' })).toBeVisible()
    return page
  }

  const admin = await firstSignIn('ida')
  const step = (name) => admin.getByRole('link', { name, exact: true }).click()
  const back = () => button(admin, 'Back').click()
  await admin.getByRole('navigation').getByRole('link', { name: 'Organisation' }).click()
  await expect(shown(admin, '0 of 5 steps done')).toBeVisible()
  await step('Departments')
  await button(admin, 'Add department').click()
  await fillDialog(admin, { Name: 'Sales' })
  await back()
  await step('Delivery sites')
  await button(admin, 'Add site').click()
  await fillDialog(admin, { Name: 'Front desk', Address: '8 River Road', Contact: 'Reception', Phone: '021-5550188' })
  await back()
  await step('Import people')
  await importFile(admin, [
    'Name,Email,Department,Roles,Approves for',
    `Ben,${addressOf('ben')},Sales,Buyer,`,
    `Amy,${addressOf('amy')},Sales,Approver,Sales`,
  ])
  await back()
  await step('Budgets')
  await dialogOf(admin).getByRole('checkbox', { name: 'Catalogue administrator' }).check()
  await fillDialog(admin, { Name: 'Fay', Email: addressOf('fay') }, 'Invite')
  await back()
  await expect(shown(admin, 'This step is for Fay (not signed in yet).')).toHaveCount(2)

  const finance = await firstSignIn('fay')
  await finance.goto('/budgets/import')
  await importFile(finance, ['Department,Allocated,Approval above', 'Sales,1000,500'])
  await finance.goto('/catalog/import')
  await importFile(finance, ['Name,Supplier,Price,Stock', 'Office chair,Alder Office,800,10'])

  await step('People')
  await button(admin, 'Invite').click()
  await dialogOf(admin).getByRole('radio', { name: 'Supplier’s staff' }).check()
  await dialogOf(admin).getByRole('combobox', { name: 'Supplier' }).selectOption('Alder Office')
  await fillDialog(admin, { Name: 'Sam', Email: addressOf('sam') }, 'Invite')
  await back()
  await expect(shown(admin, '1 open budget')).toBeVisible()
  await expect(admin.getByText(/of 5 steps done/)).toBeHidden()

  const approver = await firstSignIn('amy')
  const buyer = await firstSignIn('ben')
  await buyer.getByRole('searchbox').fill('chair')
  await buyer.getByRole('link', { name: /Office chair/ }).click()
  await button(buyer, 'Buy now').click()
  await buyer.getByRole('button', { name: /^Submit/ }).click()
  await expect(buyer).toHaveURL(/\/orders\/[\w-]+$/)
  await approver.goto(buyer.url())
  await approver.getByRole('button', { name: /^Approve/ }).click()

  const supplier = await openSignIn()
  await button(supplier, 'Supplier? Sign in by email').click()
  await supplier.getByLabel('Email').fill(addressOf('sam'))
  await button(supplier, 'Email me a sign-in link').click()
  await supplier.getByRole('button', { name: /open the link/ }).click()
  await supplier.getByRole('link', { name: 'To accept or ship' }).click()
  await supplier.getByRole('link', { name: /^PO/ }).click()
  await button(supplier, 'Accept').click()
  await button(supplier, 'Ship').click()
  await fillDialog(supplier, { Carrier: 'SF Express', 'Tracking number': 'SF123' }, 'Ship ¥800')

  await button(buyer, 'Confirm receipt').click()
  await button(buyer, 'Receive ¥800').click()
  await expect(buyer.getByRole('region', { name: 'Budget charge' })).toContainText(/Committed\s*¥0\s*Spent\s*¥800/)
  await Promise.all(contexts.map((context) => context.close()))
})

test('Leaver: access ends at once, approvals and deliveries go on, and the auditor finds it', async ({
  page,
  world,
  signIn,
  openAs,
}) => {
  const deputy = await world.addUser({ name: 'Dora Deputy', roles: ['approver'] })
  await editPerson(world, deputy, { approvesFor: [world.headOffice.id] })
  const pending = await world.submit(800)
  const shipped = await world.advance(await world.submit(100, { by: world.approver }), 'shipped')
  const leaver = await openAs(world.approver, '/approvals')

  await signIn(world.orgAdmin, '/admin/people')
  await page.getByRole('searchbox').fill('adam ap')
  await expect(page.getByRole('link', { name: 'Bella Buyer' })).toBeHidden()
  await page.getByRole('link', { name: 'Adam Approver' }).click()
  await button(page, 'Deactivate').click()
  await button(dialogOf(page), 'Bella Buyer').click()
  await button(dialogOf(page), 'Deactivate').click()
  await expect(shown(page, 'Saved. 2 open orders updated.')).toBeVisible()
  await expect(shown(leaver, 'Account deactivated')).toBeVisible()

  await signIn(deputy, `/orders/${pending.id}`)
  await page.getByRole('button', { name: /^Approve/ }).click()
  await expect.poll(() => world.read(`orders/${pending.id}`)).toMatchObject({ status: 'approved' })
  await signIn(world.buyer, `/orders/${shipped.id}`)
  await expect(page.getByRole('region', { name: 'Timeline' })).toContainText('Handed to a new receiver')
  await expect(button(page, 'Confirm receipt')).toBeEnabled()

  await signIn(world.auditor, `/audit?from=${world.today}&to=${world.today}`)
  await page.getByRole('searchbox').fill('oscar adam')
  await expect(page.getByRole('list', { name: 'Audit trail' }).getByRole('listitem')).toHaveText([
    /Adam Approver.*Oscar Admin.*Account\s*Active\s*→\s*Deactivated.*Open orders go to\s*Bella Buyer/s,
  ])
})

test('Delegation: a colleague decides on behalf of an approver, until it is ended', async ({
  page,
  world,
  signIn,
  openAs,
}) => {
  const deputy = await world.addUser({ name: 'Dora Deputy', roles: ['approver'] })
  await world.patch(`budgets/${world.budget.id}`, { approvalAbove: 0 })
  const [first, second] = [await world.submit(300), await world.submit(400)]
  const desk = await openAs(deputy, '/approvals')
  await expect(desk.getByText('Nothing to approve')).toBeVisible()

  await signIn(world.approver, '/delegation')
  await button(page, 'Delegate approvals').click()
  await button(dialogOf(page), 'Dora Deputy').click()
  await button(dialogOf(page), 'Save').click()
  await expect(page.getByRole('region', { name: 'Dora Deputy stands in' })).toContainText('In force')

  await desk.goto(`/orders/${first.id}`)
  await desk.getByRole('button', { name: /^Approve/ }).click()
  await expect.poll(() => world.read(`orders/${first.id}`)).toMatchObject({ status: 'approved' })
  await desk.goto(`/orders/${first.id}`)
  await expect(desk.getByRole('region', { name: 'Timeline' })).toContainText(/Dora Deputy.*on behalf of Adam Approver/)

  await desk.goto('/approvals')
  await expect(shown(desk, '¥400').first()).toBeVisible()
  await button(page, 'End now').click()
  await expect(desk.getByText('Nothing to approve')).toBeVisible()
  expect((await world.read(`orders/${second.id}`)).deciderIds).toEqual([world.approver.id])
})
