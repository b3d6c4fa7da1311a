import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, useSyncExternalStore } from 'react';
import { useParams } from '@/hooks/useRouter';
import { requestQuery } from '@/services/request-cache';
import { draftsAreOpen, findDraft, subscribeToDrafts } from '@/services/drafts';
import { type Draft, draftFrom, draftOfRequest } from '@/services/drafts/draft';
import { copyOfRequest } from '@/services/drafts/starting-values';
import type { ValuesOf } from '@/services/drafts/values';

interface Opening<Type extends RequestType> {
  /** Undefined until there is something to edit. */
  draft: Draft<Type> | undefined;
  /** The request that the link names. */
  source: UseQueryResult<AnyRequest>;
  /** Set when that request can no longer be edited. */
  settledId: string | undefined;
}

/** What a form's link asks for: the draft `id`, a copy of `copyOf`, or else `blank`, once that is known. */
export function useOpenedDraft<Type extends RequestType>(
  type: Type,
  blank: () => ValuesOf[Type] | undefined,
): Opening<Type> {
  // As at opening: the form itself changes the link later, to name the draft that it has made.
  const [{ id, copyOf }] = useState(useParams<'TripForm' | 'ClaimForm' | 'LeaveForm'>());
  const [draft, setDraft] = useState<Draft<Type>>();
  const isOpen = useSyncExternalStore(subscribeToDrafts, draftsAreOpen);
  const onDevice = id ? findDraft(type, id) : undefined;
  const sourceId = id ?? copyOf;
  const source: UseQueryResult<AnyRequest> = useQuery({
    ...requestQuery(type, sourceId ?? ''),
    enabled: isOpen && sourceId !== undefined && !onDevice && !draft,
  });

  function open(): Draft<Type> | undefined {
    if (!sourceId) {
      const values = blank();
      return values && draftFrom({ id: randomUUID(), type, values });
    }
    if (onDevice || source.data?.type !== type) return onDevice;
    if (id) return draftOfRequest(source.data) as Draft<Type> | undefined;
    return draftFrom({ id: randomUUID(), type, values: copyOfRequest(type, source.data) });
  }

  const opened = draft ?? (isOpen ? open() : undefined);
  if (opened && !draft) setDraft(opened);
  const isSettled = isOpen && !opened && source.data !== undefined && !source.isFetching;
  return { draft: opened, source, settledId: isSettled ? id : undefined };
}
