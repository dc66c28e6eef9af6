import type { OrderResult } from '@/utils/callables/orders'
import type { Budget } from '@/utils/model/budget'
import type { Offer, Product } from '@/utils/model/catalog'
import { lineIdsOf, partIdsOf, type Fulfilment, type Order, type OrderLine } from '@/utils/model/orders'
import type { OrderFacts, OrderPlan } from '@/utils/orders/orderPlan'
import { productsAffectedBy, stockWrites, type StockMoves } from '@/utils/orders/stock'
import { withWrites, type Write } from '@/utils/plans/plan'
import type { ServerContext } from '../core/context'
import type { Reader } from '../core/reader'

/** By id throughout: a query inside a transaction locks more than it returns. */
export async function readOrderFacts(read: Reader, orderId: string): Promise<OrderFacts> {
  const order = await read.get<Order>('orders', orderId)
  const [budget, lines, parts] = await Promise.all([
    read.get<Budget>('budgets', order.budgetId),
    read.findAll<OrderLine>(`orders/${orderId}/lines`, lineIdsOf(order)),
    read.findAll<Fulfilment>('fulfilments', partIdsOf(order)),
  ])
  return { order, budget, lines, parts }
}

/** Everything that a change to this order may write and that other requests write too. */
export function locksOf(order: Order): string[] {
  return [
    `budgets/${order.budgetId}`,
    ...order.offerIds.map((id) => `offers/${id}`),
    `orders/${order.id}`,
    ...order.productIds.map((id) => `products/${id}`),
    ...order.supplierIds.map((id) => `suppliers/${id}`),
  ]
}

async function restockWrites(read: Reader, moves: StockMoves): Promise<Write[]> {
  const offers = await read.findAll<Offer>('offers', [...moves.keys()])
  return stockWrites(offers, await read.findAll<Product>('products', productsAffectedBy(offers, moves)), moves)
}

/** Read, plan, write, for one existing order. */
export async function changeOrder(
  context: ServerContext,
  orderId: string,
  planner: (facts: OrderFacts, read: Reader) => OrderPlan | Promise<OrderPlan>,
): Promise<OrderResult> {
  const locks = locksOf(await context.read.get<Order>('orders', orderId))
  return context.transact(
    locks,
    async (read) => {
      const { restock, ...plan } = await planner(await readOrderFacts(read, orderId), read)
      return restock ? withWrites(plan, await restockWrites(read, restock)) : plan
    },
    orderId,
  )
}
