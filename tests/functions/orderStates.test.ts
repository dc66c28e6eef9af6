import { beforeAll, expect, it } from 'vitest'
import { ORDER_STATUSES } from '@/utils/model/orders'
import { allowedActions } from '@/utils/orders/transitions'
import { createWorld, refusalOf, yuan } from '../support/world'

// Written out by hand, not derived from the transition table that it checks.
const sellers = ['supplier', 'catalogAdmin']
const WHO_MAY = {
  pending_approval: { approve: ['approver'], reject: ['approver'], cancel: ['buyer'] },
  approved: { cancel: ['buyer'], close: ['finance'], accept: sellers, decline: sellers },
  placed: { close: ['finance'], ship: sellers, decline: sellers },
  shipped: { receive: ['buyer'], close: ['finance'] },
  received: {},
  rejected: {},
  cancelled: { delete: ['buyer'] },
  closed: {},
}

const requestsFor = (supplierId) => ({
  approve: ['decideApproval', { decision: 'approved' }],
  reject: ['decideApproval', { decision: 'rejected', comment: 'No' }],
  cancel: ['cancelOrder', {}],
  delete: ['deleteOrder', {}],
  receive: ['confirmReceipt', {}],
  close: ['closeUndelivered', { reason: 'Never came' }],
  accept: ['acceptOrder', { supplierId }],
  decline: ['declineOrder', { supplierId, reason: 'Sold out' }],
  ship: ['shipOrder', { supplierId, carrier: 'SF' }],
})

let world, people, line
beforeAll(async () => {
  world = await createWorld({ budget: { allocated: yuan(100_000) } })
  const { buyer, approver, finance, supplier, catalogAdmin, agent, orgAdmin, auditor } = world
  people = {
    buyer,
    approver,
    finance,
    supplier,
    catalogAdmin,
    agent,
    orgAdmin,
    auditor,
    colleague: await world.addUser({}),
  }
  line = world.lineOf((await world.addProduct({ prices: [800] })).offer)
})

it.each(ORDER_STATUSES)('an order that is %s allows each action to exactly the right people', async (status) => {
  const fresh = async () => world.advance(await world.submit([line]), status)
  let order = await fresh()
  const allowed = {}
  for (const [action, [name, input]] of Object.entries(requestsFor(world.supplier.supplierId))) {
    for (const [role, user] of Object.entries(people)) {
      if (await refusalOf(world.call(user, name, { orderId: order.id, ...input }))) continue
      allowed[action] = [...(allowed[action] ?? []), role]
      if (!sellers.includes(role)) expect(allowedActions(order, user)).toContain(action)
      order = await fresh()
    }
  }
  expect(allowed).toEqual(WHO_MAY[status])
  expect(await world.read(`orders/${order.id}`)).toEqual(order)
})
