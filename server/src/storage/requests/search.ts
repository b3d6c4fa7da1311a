/** Core's `matchesSearch` in SQL, over text that core has normalised. */
import { requestNumberPrefixes, requestTypes } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { requests } from '../schema/requests';
import type { Placeholders } from '../statement';

export interface Search {
  /** From core's `searchWords`. With none, everything matches. */
  words: string[];
}

export interface SearchWithNames extends Search {
  /** Pairs, by position, of a word and an employee whose name has it. */
  nameWords: string[];
  namedIds: string[];
}

const prefixes = requestTypes.map(
  (type) => `when '${type}' then '${requestNumberPrefixes[type].toLowerCase()}'`,
);
const numberPrefix = sql`case ${requests.type} ${sql.raw(prefixes.join(' '))} end`;

/** `orElse` is another way for `word` to match. */
export function matchesSearch(value: Placeholders<Search>, text: SQLWrapper, orElse: SQL = sql`false`): SQL {
  // The inner subquery hides the list from the planner, which would otherwise plan anew for each search.
  return sql`(
    select bool_and((strpos(${text}, word) > 0 or starts_with(${requests.serial}::text, word)
      or starts_with(${numberPrefix} || ${requests.serial}, word) or ${orElse}) is true)
    from unnest((select ${value('words')}::text[])) as word) is not false`;
}

export function matchesSearchOrApplicant(value: Placeholders<SearchWithNames>, text: SQLWrapper): SQL {
  const named = sql`select * from unnest((select ${value('nameWords')}::text[]), (select ${value('namedIds')}::uuid[]))`;
  return matchesSearch(value, text, sql`(word, ${requests.employeeId}) in (${named})`);
}
