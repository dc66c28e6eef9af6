import { afterEach, expect, it, vi } from 'vitest'
import { call } from './callables'

const { send, verifyIdentity } = vi.hoisted(() => ({ send: vi.fn(), verifyIdentity: vi.fn() }))
vi.mock('./firebase/functions', () => ({ send }))
vi.mock('./backend', () => ({ backend: async () => ({ auth: { verifyIdentity } }) }))

afterEach(() => {
  vi.useRealTimers()
  vi.resetAllMocks()
})

const cancel = () => call('cancelOrder', { orderId: 'o1' }, 'attempt')

it("gives the server's refusal as a result", async () => {
  send.mockRejectedValue({ code: 'functions/invalid-argument', details: { reason: 'not_cancellable' } })
  expect(await cancel()).toEqual({ ok: false, refusal: { reason: 'not_cancellable' } })
})

it.each(['internal', 'unavailable', 'deadline-exceeded'])(
  'asks to retry after %s, and doubts no token',
  async (code) => {
    send.mockRejectedValue({ code: `functions/${code}` })
    expect(await cancel()).toEqual({ ok: false, refusal: { reason: 'retry' } })
    expect(verifyIdentity).not.toHaveBeenCalled()
  },
)

it('checks the token when the server does not accept it', async () => {
  send.mockRejectedValue({ code: 'functions/unauthenticated' })
  expect(await cancel()).toEqual({ ok: false, refusal: { reason: 'signed_out' } })
  expect(verifyIdentity).toHaveBeenCalled()
})

it('gives up after 15 seconds, and not before', async () => {
  vi.useFakeTimers()
  send.mockReturnValue(new Promise(() => {}))
  const settled = vi.fn()
  void cancel().then(settled)

  await vi.advanceTimersByTimeAsync(14_999)
  expect(settled).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)
  expect(settled).toHaveBeenCalledWith({ ok: false, refusal: { reason: 'retry' } })
})
