import { currencyCodes } from './currencies';

/** Each sign, and the currencies that it may stand for. Every ISO code is a sign too. */
const signs = new Map(
  Object.entries({
    $: 'USD HKD SGD AUD CAD NZD TWD MOP BND FJD JMD TTD MXN ARS CLP COP UYU',
    '¥': 'CNY JPY',
    元: 'CNY TWD HKD MOP',
    '€': 'EUR',
    '£': 'GBP',
    '₩': 'KRW',
    '₹': 'INR',
    '฿': 'THB',
    US$: 'USD',
    HK$: 'HKD',
    S$: 'SGD',
    SG$: 'SGD',
    A$: 'AUD',
    AU$: 'AUD',
    C$: 'CAD',
    CA$: 'CAD',
    NZ$: 'NZD',
    NT$: 'TWD',
    R$: 'BRL',
    'CN¥': 'CNY',
    'JP¥': 'JPY',
    RMB: 'CNY',
    人民币: 'CNY',
    美元: 'USD',
    欧元: 'EUR',
    英镑: 'GBP',
    港元: 'HKD',
    港币: 'HKD',
    日元: 'JPY',
    円: 'JPY',
  }).map(([sign, codes]) => [sign, codes.split(' ')]),
);

function currenciesOf(sign: string): string[] | undefined {
  const name = sign.trim().toUpperCase();
  return signs.get(name) ?? (currencyCodes.includes(name) ? [name] : undefined);
}

/** Takes the signs off both ends of an amount. `currencies` are those that fit them all, if it had any. */
export function splitCurrencySigns(text: string): { number: string; currencies: string[] | undefined } {
  const [, minus = '', before = '', digits = '', after = ''] =
    /^(-?)([^\d.,-]*)([\d., -]*)(.*)$/.exec(text) ?? [];
  const [leading, trailing] = [currenciesOf(before), currenciesOf(after)];
  return {
    number: (minus + (leading ? '' : before) + digits + (trailing ? '' : after)).trim(),
    currencies:
      leading && trailing ? leading.filter((code) => trailing.includes(code)) : (leading ?? trailing),
  };
}
