import type { ApprovalOptions, CommentBody } from '@expense-approval/core/contracts/approving';
import type {
  AnyRequest,
  RequestOf,
  RequestPage,
  RequestSummary,
} from '@expense-approval/core/contracts/requests';
import type { Action, RequestType, Status } from '@expense-approval/core/contracts/vocabulary';
import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { discardDraft } from '@/services/drafts';
import { ApiProblem, callApi } from '@/services/http';
import { listPath, requestPath } from '@/services/links';
import { pollMs } from '@/services/queries';
import { reloadRequest, rememberRequest, requestKeys, requestQuery } from '@/services/request-cache';
import { usePagedList, type PagedList } from './usePagedList';
import { useReferenceFor } from '@/hooks/reference/useReference';

export function useRequest<Type extends RequestType>(
  type: Type,
  id: string,
): UseQueryResult<RequestOf[Type]> {
  const query = useQuery({ ...requestQuery(type, id), refetchInterval: useIsFocused() && pollMs });
  const request: AnyRequest | undefined = query.data;
  useReferenceFor(request ? [request, ...request.spending] : []);
  return query;
}

export function useRequestList(
  type: RequestType,
  status: Status | null,
  search: string,
): PagedList<RequestPage> {
  return usePagedList({
    source: { queryKey: requestKeys.lists(type), path: listPath(type) },
    filter: { status },
    search,
  });
}

interface VersionedInput extends Pick<ApprovalOptions, 'reductions'> {
  action: Exclude<Action, 'submit'> | 'dismiss' | 'cancel' | 'void';
  /** The version that the user was looking at, which need not be the latest that this device knows. */
  version: number;
  comment?: string;
}

export type ActionInput = VersionedInput | ({ action: 'comments' } & CommentBody);

/** Whether the server refused because the request has moved on, so that trying again cannot help. */
export function isStaleRequest(error: unknown): boolean {
  return (
    error instanceof ApiProblem &&
    ['alreadyProcessed', 'notYourStep', 'notFound'].includes(error.problem.code)
  );
}

/** The device asks for a comment first, so this means that a notice has come since the request was loaded. */
export function lacksComment(error: unknown): boolean {
  return error instanceof ApiProblem && error.problem.code === 'commentRequired';
}

/** Whether the request is no longer as this device last saw it. */
export function isConflict(error: unknown): boolean {
  return error instanceof ApiProblem && error.problem.status === 409;
}

type Target = Pick<RequestSummary, 'type' | 'id'>;

export function useRequestAction(target: Target): UseMutationResult<AnyRequest, Error, ActionInput> {
  const client = useQueryClient();
  // A repeat of an action keeps its key, so a lost reply is answered again and not refused as already processed.
  const [keys] = useState(() => new Map<string, string>());
  return useMutation({
    async mutationFn({ action, ...body }: ActionInput) {
      const path = `${requestPath(target)}/${action}`;
      const call = JSON.stringify([path, body]);
      const idempotencyKey = keys.get(call) ?? randomUUID();
      keys.set(call, idempotencyKey);
      const request = await callApi<AnyRequest>('POST', path, { body, idempotencyKey });
      // The same words, sent again on purpose, are a new comment.
      keys.delete(call);
      return request;
    },
    onSuccess: (request) => rememberRequest(client, request),
    onError(error) {
      if (isStaleRequest(error) || isConflict(error) || lacksComment(error)) reloadRequest(client, target.id);
    },
  });
}

export function useDiscardDraft({ type, id }: Target): UseMutationResult<void, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => discardDraft(type, id),
    onError(error) {
      if (isStaleRequest(error)) reloadRequest(client, id);
    },
  });
}
