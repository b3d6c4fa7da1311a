import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { keepSynced } from '@/services/request-cache';

/** An approver's comment as it is typed. It waits in their synced copy, through leaving the screen or the app. */
export function useKeptComment(requestId: string): [string, (comment: string) => void] {
  const client = useQueryClient();
  const queryKey = ['comment', requestId];
  const [comment, setComment] = useState(() => client.getQueryData<string>(queryKey) ?? '');

  function keep(typed: string): void {
    setComment(typed);
    if (typed) keepSynced(client, queryKey, typed);
    else client.removeQueries({ queryKey });
  }

  return [comment, keep];
}
