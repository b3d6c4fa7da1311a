import type { Category } from '@expense-approval/core/contracts/vocabulary';

type Kind = Exclude<Category, 'entertainment'>;

/** A Chinese invoice starts each item with its class in the tax code, between stars. */
const taxClasses: [Kind, RegExp][] = [
  ['hotel', /\*住宿服务\*?|住宿费/],
  ['meal', /\*餐饮服务\*?/],
  ['transport', /\*(交通)?运输服务\*?|客运服务|通行费|停车费|\*[汽柴]油\*|代订机票|电子客票/],
  ['other', /\*\p{Script=Han}{2,}\*/u],
];

/** Each word that a receipt has is a vote. */
const votes: Record<Kind, RegExp> = {
  hotel:
    /hotel|\binn\b|resort|hostel|folio|accommodation|lodging|room ?(charge|rate|no|type)|\broom\b|motel|zimmer|abreise|departure|check-? ?in\b|arrival|\bnights?\b|city ?tax|[uü]bernachtung|\blogis\b|anreise|nuit[eé]e|酒店|宾馆|房费|房号|入住|离店|住宿/gi,
  transport:
    /taxi|\bcab\b|\bfare\b|\bride\b|driver|passenger|flight|airline|boarding|\btrain\b|rail|metro|subway|transit|\bbus\b|\btoll\b|parking|fuel|diesel|unleaded|petrol|\bpump\b|\d\.\d{3} ?G\b|enkele reis|billet|\bmaut\b|gallons?|\blitres?\b|\bzones?\b|one.?way|fahr(karte|schein|preis|t)|\bbahn|parkhaus|tankstelle|\bstn\b|transport|出租|的士|车号|车次|上车|下车|里程|行程|[一二]等座|航班|地铁|公交|车站|线路|一卡通|铁路|停车|加油/gi,
  meal: /restaurant|restoran|ristorante|caf+[eé]|coffee|bistro|grill|kitchen|bakery|dine.?in|dining|take.?(away|out)|\btable\b|\bserver\b|\bhost:|\bchk\b|guests?\b|\bpax\b|gratuity|burger|pizza|noodle|fries|latte|americano|cappuccino|espresso|sandwich|salad|\bnasi\b|chicken|\bbeer\b|lunch|dinner|\bmenu\b|tisch|bewirtung|tafel|\bmesa\b|餐|桌号|台号|堂食|菜品|咖啡|拿铁|[米炒盖]饭|[饭面菜]馆|[肉汤拌炒拉]面|小吃|烧烤|饺子|食府|酒楼|火锅|外卖|茶/gi,
  other:
    /supermarket|\bmarket\b|pharmacy|hardware|stationery|\bstore\b|refund|returnable|exchange|warranty|超市|商场|商品|退换|便利店|药/gi,
};

export function categoryOf(text: string): Kind {
  const stated = taxClasses.find(([, taxClass]) => taxClass.test(text));
  if (stated) return stated[0];
  const counts = Object.entries(votes).map(([kind, words]) => ({
    kind: kind as Kind,
    count: new Set(text.toLowerCase().match(words)).size,
  }));
  return counts.reduce((best, next) => (next.count > best.count ? next : best), { kind: 'other', count: 0 })
    .kind;
}
