import { defineText } from './text'

export const orderSheetText = defineText('orderSheet', {
  title: { en: 'Purchase order', zh: '采购订单' },
  notApproved: { en: 'Not approved. This sheet is not an order to supply.', zh: '未获批准，本单不可作为供货依据。' },
  withdrawn: { en: 'No longer valid. This sheet is not an order to supply.', zh: '订单已失效，本单不可作为供货依据。' },
  approvals: { en: 'Approvals', zh: '审批记录' },
  awaiting: { en: 'No decision yet', zh: '尚无审批意见' },
  pricesInclude: { en: 'Prices in CNY, including tax and delivery.', zh: '金额单位为人民币元，含税含运费。' },
  internalUse: { en: 'For internal use: it shows rival quotes.', zh: '含比价记录，仅限内部使用。' },
  signRequester: { en: 'Requester', zh: '申请人签字' },
  signApprover: { en: 'Approver', zh: '审批人签字' },
  signReceiver: { en: 'Received by', zh: '收货人签字' },
  printedAt: { en: 'Printed {time}', zh: '打印时间 {time}' },
})
