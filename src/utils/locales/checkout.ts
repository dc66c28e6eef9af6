import { defineText } from './text'

export const checkoutText = defineText('checkout', {
  title: { en: 'Checkout', zh: '确认订单' },
  empty: { en: 'Nothing to check out', zh: '没有可结算的商品' },
  emptyText: { en: 'Add goods to your cart first.', zh: '请先将商品加入购物车。' },
  goods: { en: 'Goods', zh: '商品' },
  showAll: { en: 'Show all {count} lines', zh: '展开全部 {count} 种商品' },
  delivery: { en: 'Delivery and purpose', zh: '收货与用途' },
  site: { en: 'Delivery site', zh: '收货地点' },
  chooseSite: { en: 'Choose a site', zh: '请选择收货地点' },
  noSites: {
    en: 'There is no delivery site yet. Ask your administrator to add one.',
    zh: '还没有收货地点，请联系管理员添加。',
  },
  requiredBy: { en: 'Required by', zh: '需求日期' },
  tooEarly: {
    en: 'The goods may arrive later: the earliest date is {day}.',
    zh: '可能无法按时送达，最早到货日期为 {day}。',
  },
  purpose: { en: 'Purpose (optional)', zh: '用途（选填）' },
  budget: { en: 'Budget to charge', zh: '使用预算' },
  submitted: { en: 'Order {number} submitted', zh: '订单 {number} 已提交' },
  submit: { en: 'Submit order', zh: '提交订单' },
  offline: { en: 'Offline: submit when you are connected', zh: '离线中，联网后可提交' },
  cannotSubmit: { en: 'Cannot be submitted: see Budget', zh: '暂无法提交，原因见“预算”' },
  confirmFirst: { en: 'Confirm the new price first', zh: '请先确认新价格' },

  priceUpdated: { en: 'Price updated', zh: '价格已更新' },
  priceChange: { en: '{name}: was {was}, now {now}', zh: '{name}：原价 {was}，现价 {now}' },
  confirmPrices: { en: 'Confirm new price | Confirm new prices', zh: '确认新价格' },
  verdictChanged: {
    en: 'The budget changed a moment ago, and nothing was ordered. Check the new result before you submit.',
    zh: '预算刚刚发生变化，订单尚未提交。请核对新的结果后再提交。',
  },

  passOver: { en: 'Why not the lowest, {price} from {supplier}?', zh: '为何不选最低价（{supplier}，{price}）？' },
  reason_faster: { en: 'Faster', zh: '交货更快' },
  reason_stock: { en: 'Stock', zh: '库存充足' },
  reason_quality: { en: 'Quality', zh: '质量更好' },
  reason_service: { en: 'Service', zh: '服务更好' },

  unanswered: { en: 'Your order may already be placed', zh: '订单可能已经提交' },
  unansweredText: {
    en: 'The server’s reply did not arrive. Try again to find out: it cannot be ordered twice.',
    zh: '没有收到服务器的答复。请重试以确认结果，不会重复下单。',
  },
  resolve: { en: 'Check now', zh: '去确认' },
  abandon: { en: 'Stop trying', zh: '不再重试' },
  abandonQuestion: { en: 'Stop trying?', zh: '不再重试？' },
  abandonText: {
    en: 'The order may have gone through. Look in Orders before you order these goods again.',
    zh: '该订单可能已提交成功。再次购买这些商品前，请先查看订单列表。',
  },
})
