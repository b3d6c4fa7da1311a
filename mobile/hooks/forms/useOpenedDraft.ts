import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useParams } from '@/hooks/navigation/useRouter';
import {
  storeCopy,
  storeRequest,
  draftsAreOpen,
  findDraft,
  startChange,
  startDraft,
  subscribeToDrafts,
} from '@/services/drafts';
import type { DraftHandle } from '@/services/drafts/handle';
import type { ValuesOf } from '@/services/drafts/values/values';
import { requestQuery } from '@/services/request-cache';

interface Opening<Type extends RequestType> {
  /** Undefined until there is something to edit. */
  handle: DraftHandle<Type> | undefined;
  /** The request that the link names. */
  source: UseQueryResult<AnyRequest>;
  /** Set when that request can no longer be edited. */
  uneditableId: string | undefined;
}

/** What a form's link asks for: the draft `id`, a copy of `copyOf`, a change of `changeOf`, or else `blank`, once that is known. */
export function useOpenedDraft<Type extends RequestType>(
  type: Type,
  blank: () => ValuesOf[Type] | undefined,
): Opening<Type> {
  // As at opening: the form itself changes the link later, to name the draft that it has made.
  const [{ id, copyOf, changeOf }] = useState(useParams<'TripForm' | 'ClaimForm' | 'LeaveForm'>());
  const [handle, setHandle] = useState<DraftHandle<Type>>();
  const isOpen = useSyncExternalStore(subscribeToDrafts, draftsAreOpen);
  const [draftId] = useState(() => id ?? randomUUID());
  const onDevice = useSyncExternalStore(subscribeToDrafts, () => findDraft(type, draftId));
  const sourceId = id ?? copyOf ?? changeOf;
  const source: UseQueryResult<AnyRequest> = useQuery({
    ...requestQuery(type, sourceId ?? ''),
    enabled: isOpen && sourceId !== undefined && !onDevice && !handle,
  });

  if (isOpen && !handle) {
    const values = sourceId ? undefined : blank();
    const changed = !id && changeOf && source.data?.type === type ? source.data : undefined;
    const started = changed
      ? startChange(type, draftId, changed)
      : values && startDraft(type, draftId, values);
    const opened = started ?? onDevice;
    if (opened) setHandle(opened);
  }

  const request = isOpen && !handle && !onDevice && source.data?.type === type ? source.data : undefined;
  useEffect(() => {
    if (request && id) storeRequest(request);
    else if (request && copyOf) storeCopy(request, draftId);
  }, [request, id, copyOf, draftId]);

  const isUneditable =
    !handle && !onDevice && !source.isFetching && source.data?.allowed.includes('edit') === false;
  return { handle, source, uneditableId: isOpen && isUneditable ? id : undefined };
}
