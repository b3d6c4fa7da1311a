/** A key as people mean it: letter case, full-width forms, curly marks and runs of spaces make no difference. */
export function folded(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[‐–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A header or keyword with nothing but its letters and digits, so that `Cost centre` is `costCentre`. */
export function bare(text: string): string {
  return folded(text).replace(/[^\p{L}\p{N}]/gu, '');
}

/** Finds which of some names a text means. Each name has other spellings, separated by spaces. */
export function spellings<Name extends string>(
  others: Record<Name, string>,
): (text: string) => Name | undefined {
  const names = new Map(
    (Object.keys(others) as Name[]).flatMap((name) =>
      [name, ...others[name].split(' ')].map((spelling) => [bare(spelling), name] as const),
    ),
  );
  names.delete('');
  return (text) => names.get(bare(text));
}

/** Without spaces of any width, and the invisible marks that come along with pasted text. */
export function trimmed(cell: string): string {
  return cell.replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '').trim();
}

/** The first of some spellings that is Chinese, which is the one that the product itself writes. */
export function inChinese(others: string): string | undefined {
  return others.split(' ').find((spelling) => /\p{sc=Han}/u.test(spelling));
}
