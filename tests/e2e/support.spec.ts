import { database } from '../../functions/core/database'
import { chatOf } from '../support/chat'
import { expect, readyForOffline, test } from './support/fixtures'
import { button } from './support/locators'

const transcript = (page) => page.getByRole('log')

async function send(page, text, label = 'Message') {
  await page.getByRole('textbox', { name: label }).fill(text)
  await page.keyboard.press('Enter')
}

test('AC11: the bot cites the order’s status, and an agent takes over live', async ({
  page,
  world,
  signIn,
  openAs,
}) => {
  const order = await world.submit(800)
  await signIn(world.buyer, `/orders/${order.id}`)
  await page.locator(`a[href="/support?order=${order.id}"]`).click()
  await send(page, 'where is my order')
  await expect(transcript(page)).toContainText(`Order ${order.number} (¥800) is Pending approval.`)

  await button(page, 'Talk to an agent').click()
  await expect(page.getByText('No agent is on duty just now. Your chat is queued')).toBeVisible()

  const desk = await openAs(world.agent, '/desk')
  await desk.getByRole('link', { name: 'Bella Buyer' }).click()
  await button(desk, 'Take chat').click()
  await expect(page.getByText('You are talking to Aggie Agent.')).toBeVisible()
  await button(desk, 'Order').click()
  await expect(desk.getByRole('dialog')).toContainText('waiting for Adam Approver')
  await button(desk.getByRole('dialog'), 'Close').click()

  await send(page, '<b>Can you hurry it?</b>')
  await expect(transcript(desk)).toContainText('<b>Can you hurry it?</b>')
  await send(desk, 'I will call Adam now.')
  await expect(transcript(page)).toContainText('I will call Adam now.')
  await expect(transcript(page).getByText('Assistant', { exact: true })).toHaveCount(1)

  await button(desk, 'Close chat').click()
  await button(desk.getByRole('alertdialog'), 'Close chat').click()
  await expect(desk.getByText('Nobody is waiting')).toBeVisible()
  await expect(transcript(page)).toContainText('Aggie Agent has closed the chat.')
})

test('the desk lets go of a chat that its user ends', async ({ page, world, signIn }) => {
  const order = await world.submit(300)
  const chat = chatOf(world, { order })
  await chat.requestAgent()
  await signIn(world.agent, `/desk/${chat.sessionId}`)
  await expect(transcript(page)).toContainText('The chat is queued')
  await world.call(world.buyer, 'leaveAgent', { orderId: order.id })
  await expect(page.getByText('This chat has ended')).toBeVisible()
})

test.describe('in Chinese', () => {
  test.use({ worldOptions: { locale: 'zh' } })

  test('AC11: an English question works too, and the bot’s button cancels the order', async ({
    page,
    world,
    signIn,
  }) => {
    const order = await world.submit(300)
    await signIn(world.buyer, `/support?order=${order.id}`)
    await send(page, '   ', '消息')
    await expect(page.getByText('请先输入消息。')).toBeVisible()
    await send(page, '长'.repeat(1001), '消息')
    await expect(page.getByText('请缩短到 1000 字以内。')).toBeVisible()

    await send(page, 'where is my order', '消息')
    await expect(transcript(page)).toContainText('当前状态：已批准')
    await send(page, '拍错了，不要了', '消息')
    await button(transcript(page), '取消订单').click()
    await button(page.getByRole('alertdialog'), '取消订单').click()
    await expect(button(transcript(page), '取消订单')).toBeHidden()
    expect((await world.read(`orders/${order.id}`)).status).toBe('cancelled')
  })
})

test('messages written offline go out in order once back online', async ({ page, context, world, signIn }) => {
  await signIn(world.buyer, '/support')
  await expect(page.getByText('How can we help?')).toBeVisible()
  await context.setOffline(true)
  const questions = ['hello', 'how do I order', 'how much budget is left', 'thanks']
  for (const question of questions) await send(page, question)
  await expect(page.getByText('Waiting to send')).toHaveCount(questions.length)

  await context.setOffline(false)
  await expect(transcript(page)).toContainText('All right. Ask me', { timeout: 45_000 })
  const said = (await chatOf(world).messages()).map(({ sender, text }) => (sender === 'user' ? text : sender))
  expect(said).toEqual(questions.flatMap((question) => [question, 'bot']))
})

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' })

  test('Failed message: queued offline, reloaded, rejected, shown as failed and resent once', async ({
    page,
    context,
    world,
    signIn,
  }) => {
    const chat = chatOf(world)
    await signIn(world.buyer, '/support')
    await expect(page.getByText('How can we help?')).toBeVisible()
    await readyForOffline(page)

    await context.setOffline(true)
    await expect(page.getByText('Chat unavailable, messages will send when back online')).toBeVisible()
    await send(page, 'how much budget is left')
    await expect(page.getByText('Waiting to send')).toBeVisible()
    await page.reload()
    await expect(transcript(page)).toContainText('how much budget is left')

    const allowance = database().doc(`chatAllowances/${world.buyer.id}`)
    await allowance.set({
      id: world.buyer.id,
      enterpriseId: world.enterprise.id,
      wholeAt: 0,
      pausedUntil: Date.now() + 600_000,
    })
    await context.setOffline(false)
    await expect(page.getByText('Failed to send')).toBeVisible({ timeout: 45_000 })
    await expect(page.getByText('Too many messages at once')).toBeVisible()
    expect(await chat.messages()).toEqual([])

    await allowance.delete()
    await button(page, 'Resend').dblclick()
    await expect(transcript(page)).toContainText('¥1,000 available of ¥1,000')
    await page.reload()
    await expect(transcript(page)).toContainText('¥1,000 available of ¥1,000')
    await expect(page.getByText('Failed to send')).toBeHidden()
    expect(await chat.messages()).toMatchObject([{ sender: 'user', state: 'sent' }, { sender: 'bot' }])
  })
})
