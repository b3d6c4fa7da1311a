import { limits } from '@expense-approval/core/limits';
import type { Row } from './rows';
import { anyOf, fold } from './words';

const headRows = 8;
const chineseName = /(?<![目务品]名)称 ?: *([^\s:]{2,})/g;
const labelled =
  /(?:销售方(?:名称)?|销货单位|收款单位|商户(?:名称|全称)|填开单位|sold by|seller|merchant name) ?: *(\S.{2,}?)(?: {2}|$)/im;
const companyForm =
  /\b(sdn\.? ?bhd|berhad|s\/b|ltd|limited|llc|inc|corp|plc|gmbh|ag|kg|sarl|sas|b\.?v|s\.?r\.?l|s\.l\.?u?|ab|enterprise|trading)\b|sdnbhd|公司/i;
/** Before a company, which at the top of a hotel's bill is often the guest's. */
const trade = /\S.*\b(hotel|inn|restaurant|caf[eé])\b|^(hotel|restaurant|caf[eé]) \S|.(酒店|宾馆|饭店|餐厅)/i;
const notAName =
  anyOf(`invoice receipt rechnung quittung beleg facture factuur factura ^copy copy$ ^welcome$ thank ^cash ^tel ^fax ^www ^date ^page ^order ^table
  ^reprint total summe ^kassenbon ^vente transaction ^mr ^billto ^attn customer ^guest adres address 发票 小票 收据 账单 结账单 凭证 明细 电话 地址 欢迎 ^单位$ ^单价 details$ description`);

function named(text: string): string {
  const name =
    text
      .replace(/^(welcome to|欢迎光临) */i, '')
      .replace(/ *\(?\b\d{5,}-?[A-Z]\)?$/, '')
      .split(' - ')[0] ?? '';
  return [...name.trim()].slice(0, limits.title).join('');
}

/** A Chinese invoice names the buyer and then the seller, below or to the right. */
function onChineseInvoice(text: string): string | undefined {
  const names = [...text.matchAll(chineseName)];
  const last = names.at(-1);
  const isBelowTotal = last !== undefined && /合计/.test(text.slice(0, last.index));
  return names.length > 1 || isBelowTotal ? last?.[1] : undefined;
}

/** Failing a label, a company near the top, or else the first words that could be a name. */
export function sellerOn(rows: Row[]): string | undefined {
  const text = rows.map((row) => row.text).join('\n');
  if (/铁路电子客票/.test(text)) return undefined;
  if (/价税合计|纳税人识别号[^]*开票人/.test(text)) return onChineseInvoice(text) ?? labelled.exec(text)?.[1];
  const head = rows
    .slice(0, headRows)
    .flatMap(({ cells }) => cells.map(({ text }) => named(text)))
    .filter(
      (text) =>
        /\p{L}{3}|\p{Script=Han}{2}/u.test(text) &&
        !/^\d|[:@]|\d{4}/.test(text) &&
        !notAName.test(fold(text)),
    );
  const found =
    labelled.exec(text)?.[1] ??
    head.find((text) => trade.test(text)) ??
    head.find((text) => companyForm.test(text)) ??
    head[0];
  return found && named(found);
}
