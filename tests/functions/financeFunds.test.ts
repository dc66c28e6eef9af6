import { describe, expect, it } from 'vitest'
import { figuresOf } from '../support/finance'
import { createWorld, refusalOf, yuan } from '../support/world'

async function twoBudgets(options = {}) {
  const world = await createWorld(options)
  const other = await world.addBudget({ name: 'Events' })
  const transfer = (amount, fields = {}, callOptions = {}) =>
    world.call(
      world.finance,
      'transferBudget',
      { fromBudgetId: world.budget.id, toBudgetId: other.id, amount, reason: 'Plan', ...fields },
      callOptions,
    )
  const adjust = (direction, amount) =>
    world.call(world.finance, 'adjustBudget', { budgetId: world.budget.id, direction, amount, reason: 'Plan' })
  return { world, other, transfer, adjust }
}

describe('adjusting and transferring', () => {
  it('moves up to the last available fen, once, and logs both sides', async () => {
    const { world, other, transfer } = await twoBudgets()
    await world.submit(300)
    expect(await refusalOf(transfer(700_01))).toMatchObject({
      reason: 'above_available',
      params: { available: '¥700' },
    })
    await transfer(yuan(700), {}, { attemptId: 'twice' })
    await transfer(yuan(700), {}, { attemptId: 'twice' })
    expect([await figuresOf(world), await figuresOf(world, other.id)]).toEqual([
      [300, 300, 0],
      [1700, 0, 0],
    ])
    expect((await world.list('allocationLog')).map((entry) => entry.change).sort()).toEqual([-yuan(700), yuan(700)])
    expect(await world.ledger()).toHaveLength(1)
  })

  it('refuses the same budget, a closed one and a missing reason, with nothing written', async () => {
    const { world, transfer } = await twoBudgets()
    const closed = await world.addBudget({ closed: true })
    const reasonOf = async (fields) => (await refusalOf(transfer(100, fields))).reason
    expect(await reasonOf({ toBudgetId: world.budget.id })).toBe('same_budget')
    expect(await reasonOf({ toBudgetId: closed.id })).toBe('budget_closed')
    expect(await reasonOf({ fromBudgetId: closed.id })).toBe('budget_closed')
    expect(await reasonOf({ reason: '  ' })).toBe('reason_required')
    expect(await reasonOf({ amount: -100 })).toBe('invalid_amount')
    expect(await world.list('allocationLog')).toEqual([])
  })

  it('lets only one of two racing transfers take the same money', async () => {
    const { world, transfer } = await twoBudgets()
    const refusals = await Promise.all([refusalOf(transfer(yuan(600))), refusalOf(transfer(yuan(600)))])
    expect(refusals.filter(Boolean)).toMatchObject([{ reason: 'above_available' }])
    expect(await figuresOf(world)).toEqual([400, 0, 0])
  })

  it('changes an overspent allocation only to one that covers it', async () => {
    const { world, adjust } = await twoBudgets({ budget: { hardStop: false } })
    await world.submit(1200)
    expect(await refusalOf(adjust('lower', 1))).toMatchObject({ reason: 'above_available' })
    expect(await refusalOf(adjust('raise', 199_99))).toMatchObject({ reason: 'still_overspent' })
    await adjust('raise', yuan(200))
    expect(await figuresOf(world)).toEqual([1200, 1200, 0])
  })
})

describe('asking finance for the shortfall', () => {
  const ask = (world, amount, budgetId = world.budget.id) =>
    world.call(world.buyer, 'requestFunds', { budgetId, amount })
  const inboxOf = async (world, user) => (await world.list(`users/${user.id}/inbox`)).map((notice) => notice.title.en)

  it('keeps one waiting request, and unblocks the order when it is granted from another budget', async () => {
    const { world, other } = await twoBudgets()
    await ask(world, yuan(150))
    const { requestId } = await ask(world, yuan(200))
    expect(await world.list('fundsRequests')).toMatchObject([{ amount: yuan(200), status: 'pending' }])
    expect(await inboxOf(world, world.finance)).toEqual(['Bella Buyer asks for ¥200 more'])

    const grant = () =>
      world.call(world.finance, 'grantFunds', { requestId, amount: yuan(200), fromBudgetId: other.id })
    await grant()
    expect(await refusalOf(grant())).toMatchObject({ reason: 'request_answered' })
    expect(await figuresOf(world, other.id)).toEqual([800, 0, 0])
    expect(await inboxOf(world, world.buyer)).toEqual(['Finance added ¥200 to IT supplies'])
    expect(await world.submit(1200)).toMatchObject({ status: 'pending_approval', overspend: false })
  })

  it('tells the buyer why it was declined, and moves no money', async () => {
    const world = await createWorld()
    const { requestId } = await ask(world, yuan(200))
    await world.call(world.finance, 'declineFunds', { requestId, comment: 'Next quarter' })
    expect(await world.list(`users/${world.buyer.id}/inbox`)).toMatchObject([{ body: { zh: 'Next quarter' } }])
    expect(await figuresOf(world)).toEqual([1000, 0, 0])
  })

  it("is refused for another department's budget", async () => {
    const world = await createWorld()
    const theirs = await world.addBudget({ departmentId: world.headOffice.id })
    expect(await refusalOf(ask(world, 100, theirs.id))).toMatchObject({ reason: 'no_active_budget' })
  })
})
