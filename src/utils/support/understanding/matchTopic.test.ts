import { describe, expect, it } from 'vitest'
import { matchTopic } from './matchTopic'

describe('matchTopic', () => {
  it.each([
    ['slips of the finger', 'wher is my ordr', 'order_status'],
    ['words run together', 'i need theinvoice', 'invoice'],
    ['a misplaced space', 'i want ar efund', 'return_refund'],
    ['a character that only sounds right', '咋还不发获', 'order_status'],
    ['traditional characters', '發貨了嗎', 'order_status'],
    ['full-width capitals', 'ＣＡＮＣＥＬ ＴＨＩＳ', 'cancel_order'],
    ['a greeting before the question', '亲你好，地址填错了咋整', 'delivery_address'],
    ['what it is not about', "I don't want to cancel, I just want to know where my parcel is", 'order_status'],
    ['what it is not about, in Chinese', '不是要退货，我想开发票', 'invoice'],
    ['a denial with no punctuation', '我不是要取消我是想问哪天到', 'order_status'],
    ['a pasted link', 'https://shop.example/invoice/refund?id=7 这个有货吗', 'find_product'],
    ['a negation that is itself the request', '这个我不想要了', 'cancel_order'],
  ])('sees past %s', (_, text, topic) => expect(matchTopic(text).topic).toBe(topic))

  it.each(['thanks', 'Thank you!', 'hi', 'hello', 'ok', 'bye', '谢谢', '你好', '在吗', '好的'])(
    'takes a bare “%s” as small talk',
    (text) => expect(matchTopic(text).topic).toBe('smalltalk'),
  )

  it.each(['', '？？？', '😀', '\ud83d', 'who painted the sistine chapel', '黄山有多高', 'x'.repeat(100_000)])(
    'declines what is no question for a help desk (%#)',
    (text) => expect(matchTopic(text).topic).toBe('unknown'),
  )
})
