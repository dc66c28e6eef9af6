/**
 * Words that mean much the same at a help desk. They decide nothing by themselves: each is one more feature whose
 * weight is learned, so that what training saw with one wording carries over to the others.
 */
const CONCEPTS: Record<string, RegExp> = {
  order: /订单|单子|这单|下的单|\b(orders?|purchases?|po|requisition)\b/,
  parcel:
    /快递|物流|包裹|快件|运单|单号|站点|驿站|网点|营业部|顺丰|[圆中申]通|韵达|邮政|\b(package|parcel|shipment|courier|carrier)\b/,
  courier: /配送员|派[件送]员|快递员|小哥|师傅|司机|送货的|\b(driver|van)\b/,
  pickUp: /自[提取]|提货|取[货件]码|自己.{0,4}[取拿]|快递柜|丰巢|代收点|门卫/,
  stalled: /不动|没动|动静|[没不]更新|停[在留滞]|卡在|分拣|中转|仓库|调货|拣货|\b(stuck|depot|warehouse|hold up)\b/,
  track: /跟踪|追踪|进度|状态|\b(track\w*|trac(e|ing)|eta|status)\b/,
  dispatch: /发货|发出|寄出|出库|出货|揽[收件]|[没不未已快]发|发[了没吗]|\b(ship|ships|shipped|dispatch\w*)\b/,
  arrive:
    /到货|送[到达货来]|配送|派[送件]|[能没不会才可以]到|到[哪了]|[能再不没才就来还天午]送|\b(arriv\w+|deliver\w*|expect|(turn|show)\w* up|get here)\b/,
  received: /收到|到手|拿到|签收|打开[一就后发看]|拆开|\b(received?|came|got)\b/,
  when: /[么啥]时|多久|[几哪]天|何时|几[号点时]|多[长少][时天]|\b(when|how (long|soon))\b/,
  day: /[今明后昨前当][天日晚早]|周[一二三四五六日末]|星期|[上下中]午|\b(today|tomorrow|yesterday)\b/,
  hurry:
    /催|尽[快早量]|快[点些]|赶[紧快]|抓紧|急|早点|慢|速度|效率|来得及|赶得?上|\b(hurry|urgent\w*|late|delayed|slow)\b/,
  notYet: /还[没不未]|一直[没不]|迟迟|[都也]没|\b(still|yet|hasnt|havent)\b/,
  approve: /审批|审核|批准|[没不人谁]批|批[了下]|签字|\b(approv\w+|sign off|authori[sz]\w+|pending)\b/,
  reject: /驳回|拒绝|被拒|打回|否决|[不没未]通过|\b(reject\w*|declin\w+|denied|refus\w+|turned down)\b/,
  budget: /预算|额度|经费|超支|\b(budgets?|funds|allowance|overspen\w+)\b/,
  price: /价|金额|便宜|贵|优惠|折扣|打折|\b(prices?|discounts?|costs?|pricing)\b/,
  priceMove: /[涨降差调变掉保跌]价|补差|价保|价格保护|[贵涨降]了|便宜了|\b(cheaper|dearer|went up|gone up)\b/,
  cancel: /取消|撤[销回单掉了下]|退[单订]|作废|拦截|\b(cancel\w*|withdraw\w*|void|call off)\b/,
  unwanted: /不想?[要买]了|不需要了|[别不][用要]?[发送]货?了|\b(dont|do not|no longer) (want|need)\b/,
  change: /改|更换|变更|换[成个一为到]|调整|\b(chang\w+|modif\w+|edit\w*|amend\w*|updat\w+|correct\w*|swap\w*)\b/,
  add: /[再添追增多]加|加[上一个]|新增|\b(add|adding|remov\w+)\b/,
  mistake: /[拍买下选填写点弄搞留订]错|订错|[拍买下][多重]|不小心|手滑|\b(mistake|accident|wrong)\b/,
  variant: /颜色|[黑白红蓝灰粉绿黄紫]色|尺[码寸]|型号|规格|款式|数量|[大小]号|码|\b(size|colou?r|quantity|model)\b/,
  erase: /删|清[除空掉理]|隐藏|\b(delet\w+|eras\w+|hide|hiding)\b/,
  address:
    /地址|地点|收[货件]人|收货信息|门牌|[省市].{1,8}[区县镇路街]|[路街道]0|小区|搬|[寄送发]到.{0,3}(公司|单位|家|学校)|\b(address\w*|recipient|street|postcode|building|floor)\b/,
  phone: /电话|手机号|号码|联系方式|\b(phone|hotline)\b/,
  damage:
    /[坏破碎烂裂瘪脏霉臭锈磕凹皱潮湿刮]|断[了的掉]|[掉褪][色漆毛]|开[线胶口]|[异怪]味|污|洞|假[货的]|二手|毛病|做工|失灵|不[亮响转灵]|[花黑蓝]屏|死机|[转拉按打拧]不[动开]|没反应|[用开充]不[了上进]|损|漏[了液水油气电]|[洒撒]了|变[形质]|瑕疵|划痕|过期|故障|质量|\b(damag\w+|broken?|defect\w*|faulty|crack\w*|leak\w*|dent(s|ed)?|smashed|crushed|bent|ruined|soaked|torn|rotten|scratch\w*)\b/,
  short:
    /[少漏][发寄给送装了]|[缺少差][了一两个件]|只[收有发到给]|[发寄送装给]错|不[全够齐符]|\b(missing|incomplete)\b/,
  refund: /退[款钱费]|返款|到账|\b(refund\w*|reimburs\w+|money back|rebates?|compensation)\b/,
  giveBack:
    /退[货换回掉了吗]|[能想要以么咋包我给]退|退[的到]|原路|换货|换新|寄回|拒收|无理由|\b(return\w*|exchang\w+|replac\w+|(send|take|ship)\w* (\w+ ){0,2}back)\b/,
  afterSale: /售后|服务单|[返保维寄送]修|修[好完了]|质保|延保|取件[^码]|\b(warranty|repair\w*|rma)\b/,
  money: /钱|货款|\b(money)\b/,
  invoice:
    /[发开专普增税补张要收带子]票|票[呢没]|换开|[重补]开|红冲|资质|纳税|增值税|抬头|识别号|税[号点率]|报销|收据|[对结]?账单|\b(invoic\w+|bills?|billed|receipts?|fapiao|vat)\b/,
  how: /怎[么样]|咋|如何|哪[里儿]|在哪|\b(how|where)\b/,
  buy: /下单|购买|订购|采购|[么咋何]样?[买拍]|结算|购物车|\b(buy\w*|purchasing|ordering|checkout|cart)\b/,
  place: /\b(buy\w*|(mak(e|ing)|plac(e|ing)) (an? |new )*(order|purchase)|(to|can i) (order|purchase))\b/,
  item: /\b(items?|products?|articles?|something)\b/,
  pay: /支付|付[款钱]|\b(pay|payment)\b/,
  stock: /[有没缺无补现断进]货|库存|[上下]架|卖完|\b(stock|restock\w*|sold out)\b/,
  seek: /有没有|推荐|链接|搜|找不到|有.{0,6}吗|卖|\b(looking for|search\w*|sell|recommend)\b/,
  attribute: /材[质料]|多[大重高厚]|功率|容量|产地|参数|区别|正品|适[合配用]|[哪这那]款|牌子/,
  gift: /赠品|配件|零件|小样|说明书|\b(parts|accessories|cord)\b/,
  account: /[账帐][号户]|用户名|会员|\b(accounts?|profile|username)\b/,
  signIn: /密码|登[录陆不]|注册|验证码|[解绑换]绑|\b(pass(word|code)?s?|pwd|pin|log ?in|sign\w* ?(up|in)|regist\w+)\b/,
  human: /人工|真人|活人|专员|投诉|\b(agents?|human|operator|person|representative|someone|somebody)\b/,
  helpDesk: /客服|\bcustomer (service|support|care|assistance)\b/,
  contact: /转[接人客个一]|联系|\b(talk\w*|speak\w*|contact\w*|chat\w*|reach\w*)\b/,
  planner:
    /闹钟|提醒我|日程|日历|会议|开会|待办|备忘|约会|生日|\b(alarm|timer|remind\w*|calendar|meeting|appointment)\b/,
  leisure:
    /歌|音乐|播放|电影|电视剧|小说|游戏|笑话|故事|新闻|明星|比赛|球[赛队]|诗|星座|运势|旅游|微博|朋友圈|电台|\b(songs?|music|movies?|jokes?|news|games?)\b/,
  outdoors:
    /天气|气温|下[雨雪]|多少度|空气|机票|航班|飞机|火车|高铁|地铁|公交|[打叫堵]车|导航|怎么走|附近|\b(weather|rain|flights?|train|traffic|nearest)\b/,
  life: /疼|病|医[院生]|失眠|睡|减肥|心情|恋|[结离]婚|考[试研]|作业|工资|社保|股[票市价]|汇率|房[价贷租]|做法|好吃|英语|翻译|历史|世界|是谁/,
  courtesy: /谢|[你您]好|好的|再见|\b(thanks?|hello|hi|bye)\b/,
}

export function conceptsIn(text: string): string[] {
  return Object.keys(CONCEPTS).filter((name) => CONCEPTS[name]!.test(text))
}
