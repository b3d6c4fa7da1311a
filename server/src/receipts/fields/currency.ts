/** A receipt's currency, from the marks on its amounts and from where it was printed. */
import { currencyCodes } from '@expense-approval/core/currencies';
import type { DateOrder } from './dates';

export interface Currency {
  code: string | undefined;
  /** Named on the receipt, or a sign such as $ that its language and place settle. */
  confirmed: boolean;
  /** How that country writes dates, the likeliest way first. */
  dateOrders: DateOrder[];
}

interface Country {
  /** Marks that mean this currency alone. */
  mark?: RegExp;
  /** Each is a separate sign of the place: its language, taxes, company forms, addresses and telephone codes. */
  places: RegExp[];
}

const usStates =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';

/** The telephone codes of its large cities. Canada shares the form of its numbers with the United States. */
const canadianAreas = '204|236|250|403|416|418|437|438|514|587|604|613|647|778|780|902|905';

const countries: Record<string, Country> = {
  CNY: {
    mark: /RMB|人民币/,
    places: [
      /[发计额单时价现银务费号应实]|找零/,
      /[¥元圆].*[发计额单时价]|[发计额单时价][^]*[¥元圆]/,
      /[省市区].{0,12}[路街号]|发票|微信|支付宝|北京|上海|beijing|shanghai|shenzhen|\(86|\+86/i,
    ],
  },
  HKD: {
    mark: /HK ?\$|港[币幣元]/,
    places: [
      /hong ?kong|香港|kowloon|九龍/i,
      /\+852|\.hk\b|octopus|八達通|wan ?chai|tsim ?sha|causeway ?bay/i,
    ],
  },
  MOP: { places: [/maca[uo]|澳門/i, /\+853/] },
  TWD: {
    mark: /NT ?\$|新[台臺]幣/,
    places: [/taiwan|taipei|[台臺][灣北中南]/i, /統一編號|統編|發票證明聯|\+886/],
  },
  JPY: {
    mark: /円/,
    places: [/[\p{Script=Hiragana}\p{Script=Katakana}]{2}/u, /japan|tokyo|osaka|東京|領収|消費税|\+81/i],
  },
  KRW: { mark: /₩|\d원/, places: [/\p{Script=Hangul}{2}/u, /korea|seoul|\+82/i] },
  SGD: { mark: /(?<![A-Z])SG?\$/, places: [/singapore/i, /pte\.? ?ltd|\+65|\.sg\b/i] },
  MYR: {
    mark: /(?<![A-Za-z])RM(?![A-Za-z])/,
    places: [
      /sdn\.? ?bhd|berhad|\bS\/B\b/i,
      /malaysia|selangor|kuala ?lumpur|johor|penang|\.my\b/i,
      /jalan|\bjln\b|taman/i,
    ],
  },
  THB: { mark: /฿|baht/i, places: [/thailand|bangkok|\+66/i] },
  IDR: { mark: /\bRp\.? ?\d/, places: [/indonesia|jakarta|npwp/i] },
  VND: { mark: /₫/, places: [/viet ?nam|ha ?noi|ho ?chi ?minh/i] },
  PHP: { mark: /₱/, places: [/philippines|manila|makati/i] },
  INR: { mark: /₹|\bRs\.? ?\d/, places: [/gstin|[cs]gst/i, /india\b|delhi|mumbai|bengaluru|pvt\.? ?ltd/i] },
  AED: { places: [/dubai|abu ?dhabi|\bU\.?A\.?E\b/i] },
  AUD: {
    mark: /(?<![A-Z])AU?\$/,
    places: [/\bABN\b|pty\.? ?ltd/i, /australia|sydney|melbourne|\b(NSW|VIC|QLD) ?\d{4}\b|\.au\b/i],
  },
  NZD: { mark: /NZ\$/, places: [/new ?zealand|auckland|\.nz\b/i] },
  CAD: {
    mark: /(?<![A-Z])CA?\$/,
    places: [
      /\b[ABCEGHJ-NPRSTVXY]\d[A-Z] ?\d[A-Z]\d\b|RT ?0*01\b/,
      /canada|toronto|vancouver|montr[eé]al|ottawa|calgary|\.ca\b/i,
      /\b(HST|PST|QST|TPS|TVQ)\b|interac\b|GST ?# ?\d{5} ?\d{4}/i,
      new RegExp(`(?<!\\d)(${canadianAreas})[). -]{1,2}\\d{3}[-. ]\\d{4}`),
    ],
  },
  USD: {
    mark: /US ?\$/,
    places: [
      new RegExp(`(?:[a-z,]|[A-Z] ) ?(?:${usStates})[,. ]{0,3}\\d{5}(?!\\d)`),
      new RegExp(`(?<!\\d)(?!${canadianAreas})[2-9]\\d\\d(\\) ?|[-.])[2-9]\\d\\d[-.]\\d{4}(?!\\d)`),
      /sales ?tax|gratuity|\bserver:|\bguests: \d|\bblvd\b|\bUSA\b|united ?states|new ?york|california|san ?francisco|las ?vegas|los ?angeles|chicago|seattle|boston/i,
    ],
  },
  MXN: { places: [/m[eé]xico/i, /\bRFC\b|S\.?A\.? ?de ?C\.?V/] },
  BRL: { mark: /R\$/, places: [/bra[sz]il|CNPJ/i] },
  GBP: {
    mark: /£/,
    places: [
      /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b/,
      /london|edinburgh|manchester|united ?kingdom|\.uk\b|\+44/i,
      /(VAT[^\d\n]{0,24}|GB ?)\d{3} ?\d{3} ?\d ?\d\d(?!\d)/i,
    ],
  },
  CHF: { places: [/\bCHE-?\d{3}/, /schweiz|suisse|switzerland|z[uü]rich|\.ch\b|\+41/i] },
  SEK: { places: [/kvitto|att ?betala|belopp/i, /sverige|sweden|stockholm|\.se\b/i] },
  NOK: { places: [/\bMVA\b|foretaksregisteret/i, /norge|norway|\boslo\b/i] },
  DKK: { places: [/\bCVR\b/, /danmark|denmark|k[oø]benhavn|copenhagen|\.dk\b/i] },
  CZK: { mark: /\d ?K[čc]\b|Kč/, places: [/\bDPH\b|celkem/i, /praha|prague|\.cz\b/i] },
  PLN: { mark: /zł/, places: [/\bPTU\b|paragon/i, /warszawa|polska|\.pl\b/i] },
  HUF: { mark: /\d ?Ft\b/, places: [/budapest|nyugta|\.hu\b/i] },
  TRY: { mark: /₺/, places: [/\bKDV\b|toplam|istanbul/i] },
  EUR: {
    mark: /€|\beuros?\b/i,
    places: [
      /mwst|\bust\b|steuer|\bTVA\b|\bI\.?V\.?A\b|\bBTW\b|ΦΠΑ|\bALV\b/i,
      /gmbh|\bB\.V\.|\bS\.?A\.?R\.?L\b|\bS\.L\.|\bS\.r\.l|siret|\b(DE|ATU|NL|FR|IT|IE|BE)\s?\d{8,11}/i,
      /deutschland|germany|\bfrance|espa[nñ]a|italia|nederland|netherlands|ireland|austria|berlin|m[uü]nchen|paris|madrid|barcelona|amsterdam|dublin|wien\b|\.(de|fr|es|it|nl|at|be|ie)\b/i,
      /summe|betrag|rechnung|quittung|totaal|montant|gracias|grazie|\b[CN]IF\b/i,
    ],
  },
};

/** The currencies that a bare sign can mean, the commonest first. */
const sharedSigns: [RegExp, string[]][] = [
  [/\$/, ['USD', 'CAD', 'HKD', 'SGD', 'AUD', 'NZD', 'TWD', 'MOP', 'MXN']],
  [/¥|\d ?元/, ['CNY', 'JPY', 'TWD']],
  [/\bkr\b/i, ['SEK', 'NOK', 'DKK']],
];

const dateOrders: Record<string, DateOrder[]> = {
  USD: ['monthFirst', 'dayFirst', 'yearFirst'],
  CAD: ['monthFirst', 'yearFirst', 'dayFirst'],
  PHP: ['monthFirst', 'dayFirst', 'yearFirst'],
  ...Object.fromEntries(
    ['CNY', 'JPY', 'KRW', 'TWD', 'SEK', 'HUF'].map((code) => [code, ['yearFirst', 'dayFirst', 'monthFirst']]),
  ),
};

/** Codes that are also English words count only for their country's receipts. */
const wordLikeCodes = [
  'ALL',
  'BAM',
  'BOB',
  'CUP',
  'GEL',
  'MAD',
  'MOP',
  'PEN',
  'RUB',
  'SOS',
  'TOP',
  'TRY',
  'TMT',
  'PAB',
  'SRD',
  'AMD',
  'STN',
];
const codeBesideAmount =
  /(?<![A-Za-z])([A-Z]{3})[ :$s)-]{0,4}\d[\d,.]*[.,] ?\d\d(?!\d)|\d[.,] ?\d\d {0,2}([A-Z]{3})(?![A-Za-z])/g;

/** `totalText` is the rows that hold the total. A currency named elsewhere may be only a conversion. */
export function currencyOn(text: string, totalText: string): Currency {
  const named = [...totalText.matchAll(codeBesideAmount)].map(([, before, after]) => before ?? after);
  const signed = sharedSigns.filter(([sign]) => sign.test(text)).map(([, codes]) => codes);
  const mentionWeight = sharedSigns.some(([sign]) => sign.test(totalText)) ? 1 : 1.6;
  const [best, second] = currencyCodes
    .map((code) => {
      const { mark, places = [] } = countries[code] ?? {};
      const place = places.filter((sign) => sign.test(text)).length;
      const mentions = named.filter((name) => name === code).length;
      const hasMark = (part: string): boolean =>
        code in countries && (mark?.test(part) === true || new RegExp(`\\b${code}\\b`).test(part));
      const counts = place > 0 || !wordLikeCodes.includes(code);
      const isNamed = counts && (mentions > 0 || hasMark(totalText));
      const isMentioned = counts && hasMark(text);
      const sign = Math.max(
        0,
        ...signed.map((codes) => (codes[0] === code ? 1.2 : codes.includes(code) ? 1 : 0)),
      );
      const score =
        (isNamed ? 4 + 0.2 * Math.min(mentions, 3) : isMentioned ? mentionWeight : 0) +
        1.5 * place +
        sign -
        (code === 'USD' && place > 0 ? 0.3 : 0);
      return { code, score, isNamed, isSettled: place + Number(sign > 0 || isMentioned) > 1 };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  const isClear = best !== undefined && best.score - (second?.score ?? 0) >= 1.5;
  return {
    code: best?.code,
    confirmed: isClear && (best.isNamed || best.isSettled),
    dateOrders: dateOrders[best?.code ?? ''] ?? ['dayFirst', 'monthFirst', 'yearFirst'],
  };
}
