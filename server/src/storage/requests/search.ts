/** Core's `matchesSearch` in SQL, over text that core has normalised. */
import { requestNumberPrefixes, requestTypes } from '@expense-approval/core/contracts/vocabulary';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { assignments, requests } from '../schema/requests';
import { type Placeholders, asJson } from '../statement';

export interface Search {
  /** From core's `searchWords`. With none, everything matches. */
  words: string[];
}

export interface SearchWithNames extends Search {
  /** The word that is likely to match least. */
  rarest: string;
  /** For each word, the employees whose name has it. */
  named: { word: string; ids: string[] }[];
}

const prefixes = requestTypes.map(
  (type) => `when '${type}' then '${requestNumberPrefixes[type].toLowerCase()}'`,
);
const numberPrefix = sql`case ${requests.type} ${sql.raw(prefixes.join(' '))} end`;

/** For a query on `requests`, while they are pending. */
export const assignmentSearchText = sql`${numberPrefix} || ${requests.serial} || E'\\n' || ${requests.searchText}`;

/** The query that the two tests below read as `named`. A common name brings thousands of ids, so they are sent once. */
export function namedEmployees(value: Placeholders<SearchWithNames>): SQL {
  return sql`select word, unnest(ids) as id from json_to_recordset(${asJson(value('named'))}) as (word text, ids uuid[])`;
}

/** For a query on `assignments`. True of all that `matchesSearchOrApplicant` finds, and several times quicker. */
export function mayMatchSearch(value: Placeholders<SearchWithNames>): SQL {
  const rarest = sql`(select ${value('rarest')}::text)`;
  return sql`(strpos(${assignments.searchText}, ${rarest}) > 0
    or ${assignments.applicantId} in (select id from named where word = ${rarest}))`;
}

/** `orElse` is another way for `word` to match. */
export function matchesSearch(value: Placeholders<Search>, text: SQLWrapper, orElse: SQL = sql`false`): SQL {
  // The inner subquery hides the list from the planner, which would otherwise plan anew for each search.
  return sql`(
    select bool_and((strpos(${text}, word) > 0 or starts_with(${requests.serial}::text, word)
      or starts_with(${numberPrefix} || ${requests.serial}, word) or ${orElse}) is true)
    from unnest((select ${value('words')}::text[])) as word) is not false`;
}

export function matchesSearchOrApplicant(value: Placeholders<SearchWithNames>, text: SQLWrapper): SQL {
  return matchesSearch(value, text, sql`(word, ${requests.employeeId}) in (select * from named)`);
}
