import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { FieldError } from '@expense-approval/core/contracts/problem';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import type { Review } from '@expense-approval/core/rules/review';
import { useQueryClient } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useEffect, useState } from 'react';
import { type Draft, hasUnsentEdits } from '@/services/drafts/draft';
import { type ParsedValues, parseValues } from '@/services/drafts/values/parse-values';
import { type ServerErrors, applyServerErrors } from '@/services/drafts/server-errors';
import type { ValuesOf } from '@/services/drafts/values/values';
import { refreshRules } from '@/services/queries';
import { requestQuery } from '@/services/request-cache';

/** Core's review for a type of request. */
export type Reviewer<Type extends RequestType> = (fields: FieldsOf[Type], requestId: string) => Review;

interface LiveCheck<Type extends RequestType> extends Review, ParsedValues<FieldsOf[Type]> {
  /** A draft's errors, unless all are what only the server refused, which may have been put right there. */
  blockersOf(draft: Draft<Type>): FieldError[];
  /** Shows why the server refused to submit that draft, with its findings. */
  showServerErrors(refused: Draft<Type>, errors: FieldError[]): Promise<void>;
}

function check<Type extends RequestType>(
  type: Type,
  id: string,
  values: ValuesOf[Type],
  review: Reviewer<Type>,
  serverErrors: ServerErrors | null,
): Review & ParsedValues<FieldsOf[Type]> {
  const parsed = parseValues(type, values);
  return { ...parsed, ...applyServerErrors(parsed, review(parsed.fields, id), serverErrors) };
}

/** The rules, run on the device. Whenever the server judges otherwise, the standards and spending are fetched anew. */
export function useLiveCheck<Type extends RequestType>(
  draft: Draft<Type>,
  saved: AnyRequest | undefined,
  review: Reviewer<Type>,
): LiveCheck<Type> {
  const client = useQueryClient();
  const { id, type, values, version } = draft;
  const [serverErrors, setServerErrors] = useState<ServerErrors | null>(null);
  const { fields, faults, assessment, errors } = check(type, id, values, review, serverErrors);

  const isSynced = saved?.version === version && !hasUnsentEdits(draft) && faults.length === 0;
  const isOutdated = isSynced && !dequal(saved.findings, assessment.findings);
  useEffect(() => {
    if (isOutdated) void refreshRules(client);
  }, [isOutdated, version, client]);

  async function showServerErrors(refused: Draft<Type>, reported: FieldError[]): Promise<void> {
    const [judged] = await Promise.all([
      client
        .fetchQuery({ ...requestQuery(type, refused.id), networkMode: 'always', staleTime: 0 })
        .catch(() => undefined),
      refreshRules(client),
    ]);
    setServerErrors({
      fields: parseValues(type, refused.values).fields,
      errors: reported,
      findings: judged?.findings,
    });
  }

  function blockersOf(latest: Draft<Type>): FieldError[] {
    const found = check(latest.type, latest.id, latest.values, review, serverErrors).errors;
    return found.some((error) => !serverErrors?.errors.includes(error)) ? found : [];
  }

  return { fields, faults, assessment, errors, blockersOf, showServerErrors };
}
