import { defineText } from './text'

/** Each notice has a title under its own key and a body under that key with "Body". */
export const financeNoticeText = defineText('financeNotices', {
  fundsAsked: { en: '{name} asks for {amount} more', zh: '{name} 申请追加预算 {amount}' },
  fundsAskedBody: { en: '{department} · {budget}', zh: '{department} · {budget}' },
  fundsGranted: { en: 'Finance added {amount} to {budget}', zh: '财务已为“{budget}”追加 {amount}' },
  fundsGrantedBody: { en: 'Open your cart to go on. {comment}', zh: '可回到购物车继续下单。{comment}' },
  fundsDeclined: { en: 'Finance declined your request for {amount}', zh: '财务未批准 {amount} 的追加申请' },
  fundsDeclinedBody: { en: '{comment}', zh: '{comment}' },
  requested: { en: 'Return {number} needs your answer', zh: '退货单 {number} 待确认' },
  requestedBody: { en: '{amount} · {reason}', zh: '{amount} · {reason}' },
  withdrawn: { en: 'Return {number} was withdrawn', zh: '退货单 {number} 已撤回' },
  withdrawnBody: { en: 'The buyer keeps the goods.', zh: '采购人不再退货。' },
  accepted: { en: '{supplier} accepted return {number}', zh: '{supplier} 已同意退货单 {number}' },
  acceptedBody: { en: 'Send the goods back. {answer}', zh: '请退回商品。{answer}' },
  refused: { en: '{supplier} refused return {number}', zh: '{supplier} 已拒绝退货单 {number}' },
  refusedBody: { en: '{answer}', zh: '{answer}' },
  completed: { en: 'Return {number} is refunded', zh: '退货单 {number} 已退款' },
  completedBody: { en: '{amount} went back to the budget that paid it.', zh: '{amount} 已退回原预算。' },
  differences: { en: 'Reconciliation found differences: {total}', zh: '账实核对发现 {total} 处差异' },
  differencesBody: { en: 'Nothing was changed. Open the report.', zh: '系统未改动任何数据，请查看报告。' },
})
