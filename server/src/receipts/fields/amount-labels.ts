/** What the words beside an amount make it. */
import { anyOf, fold } from './words';

export type Role =
  | 'finalTotal'
  | 'total'
  | 'due'
  | 'subtotal'
  | 'tax'
  | 'addition'
  | 'rounding'
  | 'discount'
  | 'card'
  | 'cash'
  | 'change'
  | 'price'
  | 'deposit'
  | 'other';

const total = 'total totaal totale totalt tota$ otal$ ^tot$ ^ttl netamt netamount ^nett$ skupaj';

/** The first that matches decides, so that "total tax" is a tax and "total with tax" a total. */
const labels: [Role, RegExp][] = [
  [
    'other',
    anyOf(`qty quantity totalitem itemtotal$ itemcount ^items$ noofitem itemssold points saving saved suggest anzahl
      cashback cashier cardno cardbalance newbalance previousbalance remainingbalance exchangerate capital
      数量 數量 件数 件數 积分 積分 余额 餘額 人数 卡号 单号 里程 单价 时间 电话`),
  ],
  ['deposit', anyOf('deposit prepaid prepayment anzahlung acompte 押金 预付 定金')],
  [
    'change',
    anyOf(
      `change chang$ kembali ^baki rückgeld zurück wechselgeld ^rendu cambio ^resto wisselgeld terug tillbaka vráceno reszta 找零 找赎 找續 找回 找钱 返回 应找 お釣 おつり`,
    ),
  ],
  [
    'finalTotal',
    anyOf(`grandtotal nettotal*incl netttotal totalamountdue totalrounded roundedtotal total*afteradj total*afterround totalpayable totalamountpayable amountpayable
      totalpaid totalcharged finaltotal totalttc ttc$ netàpayer totalàpayer totalapagar zuzahlen endbetrag endsumme rechnungsbetrag gesamtbetrag$ gesamtsumme bruttosumme
      attbetala tebetalen kplatbě kúhradě dozapłaty zaplatiti
      价税合计 小写 实付 实际支付 际金额 实收金额 實付 支付金额 付款金额 合计金额 总金额 總金額 应付 應付 应收 應收 お会計`),
  ],
  ['subtotal', anyOf(`ubtotal subttl subtot zwischensumme zwsumme soustotal subtotaal 小计 小計 原价`)],
  [
    'total',
    anyOf(
      `total*incl total*inc total*with totalsales*gst$ ^incl*total summe*inkl gesamt*inkl betrag*inkl totaal*incl amount*incl`,
    ),
  ],
  [
    'subtotal',
    anyOf(
      `excl exvat before ^net$ ^netto nettobetrag nettosumme totalht$ ^ht$ ohne taxable baseimponible grondslag 不含税`,
    ),
  ],
  ['rounding', anyOf(`round ^rnd adjust adj$ avrund afrond 抹零`)],
  [
    'discount',
    anyOf(`discount ^disc disc$ coupon voucher promo rabatt remise descuento korting 优惠 優惠 折扣 减免`),
  ],
  [
    'tax',
    anyOf(
      `tax gst ^vat vat$ vatamount ^sst sst$ ^hst ^pst ^qst mwst ^ust ust$ steuer ^tva tva$ ^iva iva$ impuesto btw moms ^dph ^ptu ^pdv 税 稅`,
    ),
  ],
  [
    'addition',
    anyOf(
      `^tip tip$ tipamount gratuity service ^svc surcharge trinkgeld pourboire propina 服务费 服務費 附加费 小费`,
    ),
  ],
  [
    'due',
    anyOf(`amountdue balancedue totaldue amtdue ^due ^balance balance$ topay$ zahlbetrag àpayer apagar`),
  ],
  [
    'card',
    anyOf(`visa master amex americanexpress maestro unionpay discover ^credit debit card ^charge$ paypal applepay alipay wechat octopus contactless ^eft
      karte ^ec ^cb cb$ carte tarjeta ^kort ^pin$ pinnen kart 微信 支付宝 支付寶 银行卡 银联 信用卡 刷卡 八達通`),
  ],
  [
    'cash',
    anyOf(`cash tender ^paid paid$ payment ^pay$ received tunai bayar ^bar$ ^bareur bargeld barzahlung gegeben bezahlt espèces efectivo entregado contant kontant hotov gotówka gotovina
      现金 現金 实收 實收 收款 付款 支付 已付 お預`),
  ],
  [
    'total',
    anyOf(`${total} jumlah summe summa ^suma gesamt ^brutto celkem razem ukupn kokku ^yhteensä ^ialt
      合计 合計 总计 總計 总额 總額 总价 總數 共计 ^总$ 消费金额 订单金额`),
  ],
  [
    'price',
    anyOf(
      `amount ^amt price ^fare ^fee ^sale$ purchase betrag preis montant importe bedrag belopp 金额 金額 票价 车费 房费 费用`,
    ),
  ],
];

export function roleOf(label: string): Role | undefined {
  const folded = fold(label).replace(/(rm|myr|eur|euro|usd|rmb|cny|chf|gbp|hkd|sek)$/, '');
  return labels.find(([, words]) => words.test(folded))?.[0];
}
