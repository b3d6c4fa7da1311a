import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Review } from '@expense-approval/core/rules/review';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { get } from 'react-hook-form';
import { type Draft, hasUnsentEdits } from '@/services/drafts/draft';
import { readValues } from '@/services/drafts/reading';
import { type Objection, substanceOf, verdictOn } from '@/services/drafts/verdict';
import { isSameData } from '@/services/plain-data';
import { refreshRules } from '@/services/queries';
import { requestQuery } from '@/services/request-cache';

/** Core's verdict for a type of request. Keep its identity between renders. */
export type Reviewer<Type extends RequestType> = (fields: FieldsOf[Type], requestId: string) => Review;

interface Verdict<Type extends RequestType> extends Review {
  fields: FieldsOf[Type];
  /** Not by what only the server objected to, which may have been put right there. */
  isBlocked: boolean;
  /** Takes the server's refusal to submit that draft, with its findings. */
  heed(refused: Draft<Type>, errors: FieldError[]): Promise<void>;
}

/** The live check. Whenever the server judges otherwise, the standards and spending are fetched anew. */
export function useVerdict<Type extends RequestType>(
  draft: Draft<Type>,
  saved: AnyRequest | undefined,
  review: Reviewer<Type>,
): Verdict<Type> {
  const client = useQueryClient();
  const { id, type, values, version } = draft;
  const [objection, setObjection] = useState<Objection | null>(null);
  const { fields, assessment, errors } = useMemo(() => {
    const reading = readValues(type, values);
    const textAt = (path: string): string => get(values, path, '') as string;
    return { fields: reading.fields, ...verdictOn(reading, review(reading.fields, id), objection, textAt) };
  }, [type, values, review, id, objection]);

  const isSynced = saved?.version === version && !hasUnsentEdits(draft);
  const isOutdated = isSynced && !isSameData(saved.findings, assessment.findings);
  useEffect(() => {
    if (isOutdated) void refreshRules(client);
  }, [isOutdated, version, client]);

  async function heed(refused: Draft<Type>, objected: FieldError[]): Promise<void> {
    const [judged] = await Promise.all([
      client
        .fetchQuery({ ...requestQuery(type, refused.id), networkMode: 'always', staleTime: 0 })
        .catch(() => undefined),
      refreshRules(client),
    ]);
    setObjection({
      substance: substanceOf(readValues(type, refused.values).fields),
      errors: objected,
      findings: judged?.findings,
    });
  }

  const isBlocked = errors.some((error) => !objection?.errors.includes(error));
  return { fields, assessment, errors, isBlocked, heed };
}
