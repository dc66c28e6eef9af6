import { describe, expect, it } from 'vitest'
import peopleImport from '@/utils/imports/kinds/people'
import { sendRows } from '@/utils/imports/sendRows'
import { readFile } from '@/utils/tables/readRecords'
import { createWorld, reasonOf, refusalOf } from '../support/world'

const saveDepartment = (world, { id: departmentId, name, parentId, approverUserIds }, changes) =>
  world.call(world.orgAdmin, 'saveDepartment', { departmentId, name, parentId, approverUserIds, ...changes })

describe('departments', () => {
  it('names a loop and a duplicate, and writes nothing', async () => {
    const world = await createWorld()
    expect(
      await refusalOf(saveDepartment(world, world.headOffice, { name: 'HQ', parentId: world.department.id })),
    ).toEqual({
      reason: 'department_loop',
      field: 'parentId',
      params: { path: 'HQ → IT → HQ' },
    })
    expect(await reasonOf(saveDepartment(world, world.headOffice, { name: 'ｉｔ' }))).toBe('duplicate_department')
    expect(await world.read(`departments/${world.headOffice.id}`)).toEqual(world.headOffice)
    expect(await world.list('auditTrail')).toEqual([])
  })

  it('lets only one of two moves through when together they would loop', async () => {
    const world = await createWorld()
    const sales = await world.addDepartment({})
    const reasons = await Promise.all([
      reasonOf(saveDepartment(world, sales, { parentId: world.headOffice.id })),
      reasonOf(saveDepartment(world, world.headOffice, { parentId: sales.id })),
    ])
    expect(reasons.filter(Boolean)).toEqual(['department_loop'])
  })

  it('carries a new name to its budgets, and new approvers to profiles and pending orders', async () => {
    const world = await createWorld()
    const order = await world.submit(800)
    const next = await world.addUser({ roles: ['approver'] })
    await saveDepartment(world, world.department, { name: 'Technology', approverUserIds: [next.id] })

    expect(await world.readBudget()).toMatchObject({ departmentName: 'Technology', committed: order.total })
    expect((await world.read(`users/${next.id}`)).approvesFor).toEqual([world.department.id])
    expect((await world.read(`users/${world.approver.id}`)).approvesFor).toEqual([])
    expect((await world.read(`orders/${order.id}`)).deciderIds).toEqual([next.id])
  })

  it('deletes only one that nothing belongs to', async () => {
    const world = await createWorld()
    const remove = ({ id }) => reasonOf(world.call(world.orgAdmin, 'deleteDepartment', { departmentId: id }))
    const staffed = await world.addDepartment({})
    await world.addUser({ departmentId: staffed.id, active: false })
    const empty = await saveDepartment(world, { name: 'Empty', approverUserIds: [world.approver.id] })

    expect(await remove(world.department)).toBe('department_has_budgets')
    expect(await remove(world.headOffice)).toBe('department_has_children')
    expect(await remove(staffed)).toBe('department_has_people')
    expect(await remove(empty)).toBeUndefined()
    expect(await world.read(`departments/${empty.id}`)).toBeUndefined()
    expect((await world.read(`users/${world.approver.id}`)).approvesFor).toEqual([world.department.id])
  })
})

it('retires a site for new orders only', async () => {
  const world = await createWorld()
  const order = await world.submit(100)
  const { id: siteId, name, detail, contactName, contactPhone } = world.site
  const site = { name, detail, contactName, contactPhone, active: false }
  expect(await reasonOf(world.call(world.orgAdmin, 'saveSite', site))).toBe('duplicate_site')
  await world.call(world.orgAdmin, 'saveSite', { ...site, siteId })

  expect(await reasonOf(world.submit(100))).toBe('unknown_site')
  expect((await world.advance(order, 'received')).site.name).toBe(name)
  expect(await world.list('auditTrail')).toMatchObject([{ changes: [{ field: 'active', before: true, after: false }] }])
})

describe('importing people', () => {
  async function importFile(world, lines, dryRun = false) {
    const { rows, errors } = await readFile(new TextEncoder().encode(lines.join('\n')), peopleImport)
    expect(errors).toEqual([])
    const ask = (name, input) => world.call(world.orgAdmin, name, input)
    const outcomes = []
    for await (const chunk of sendRows(peopleImport, await peopleImport.prepare(rows), { ask, dryRun }))
      outcomes.push(...chunk)
    return outcomes.sort((a, b) => a.row - b.row)
  }
  const verdicts = (outcomes) => outcomes.map(({ status, refusal }) => refusal?.reason ?? status)

  it('previews, imports, refuses single rows by name, and changes nothing the second time', async () => {
    const world = await createWorld()
    const at = `@${world.enterprise.id}.example.com`
    const file = [
      'Name,Email,Department,Roles,Approves for,Supplier,Status',
      `Li Na,li${at},Head office/IT,,,,`,
      `Wang Wei,wang${at},it,buyer; approver,"IT, Head office",,`,
      `Sue,sue${at},,,,birch trading,`,
      `Bella Buyer,${world.buyer.email},Head office,,,,Active`,
      `Aggie Agent,${world.agent.email},,,,,Left`,
      `Gone,gone${at},IT,,,,离职`,
      `Lost,lost${at},IT,approver,"IT, Marketing",,`,
      `Oscar Admin,${world.orgAdmin.email},,"org_admin, finance",,,`,
    ]
    const refused = ['unknown_department', 'own_money_role']
    const expected = ['new', 'new', 'new', 'changed', 'changed', 'unchanged', ...refused]
    const preview = await importFile(world, file, true)
    expect(verdicts(preview)).toEqual(expected)
    expect(preview[3].note.en).toBe('Department: IT → Head office')
    expect(preview[6].refusal.params).toEqual({ name: 'Marketing' })
    expect(await world.list('auditTrail')).toEqual([])

    expect(verdicts(await importFile(world, file))).toEqual(expected)
    const invited = await world.list('users', { invited: true })
    expect(Object.fromEntries(invited.map(({ name, roles }) => [name, roles.join()]))).toEqual({
      'Li Na': 'buyer',
      'Wang Wei': 'buyer,approver',
      Sue: 'supplier',
    })
    expect((await world.read(`departments/${world.department.id}`)).approverUserIds).toHaveLength(2)
    expect((await world.read(`users/${world.agent.id}`)).active).toBe(false)
    expect(verdicts(await importFile(world, file))).toEqual([...Array(6).fill('unchanged'), ...refused])
  })

  it('takes a file of several calls, and later finds two of them far apart', async () => {
    const world = await createWorld()
    const rows = Array.from({ length: 450 }, (_, n) => `员工${n},p${n}@${world.enterprise.id}.example.com,IT`)
    await importFile(world, ['姓名,邮箱,部门', ...rows])
    expect((await world.call(world.orgAdmin, 'readSetup', {})).counts.invitations).toBe(450)
    expect(verdicts(await importFile(world, ['姓名,邮箱,部门', rows[0], rows[99]]))).toEqual(['unchanged', 'unchanged'])
  })
})
