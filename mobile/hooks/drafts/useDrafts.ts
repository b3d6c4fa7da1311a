import type { FieldsOf } from '@expense-approval/core/contracts/fields';
import type { Headline } from '@expense-approval/core/contracts/requests';
import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { claimTotal } from '@expense-approval/core/money';
import { completeLine } from '@expense-approval/core/rules/claim';
import { reviewLeave } from '@expense-approval/core/rules/leave';
import type { Reference } from '@expense-approval/core/contracts/reference';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useKnownReference } from '@/contexts/reference';
import { listDrafts, refreshDrafts, subscribeToDrafts } from '@/services/drafts';
import { type Draft, isWaiting } from '@/services/drafts/draft';
import { parseValues } from '@/services/drafts/values/parse-values';
import { todayFor } from '@/services/drafts/values/starting-values';

export interface DraftRow extends Pick<Draft, 'id' | 'type' | 'status' | 'editedAt'> {
  headline: Headline;
  onServer: boolean;
  waiting: boolean;
  conflictCopy: boolean;
  refused: boolean;
}

const blankHeadline: Headline = {
  title: '',
  destinationCityId: null,
  destinationName: null,
  leaveTypeId: null,
  startDate: null,
  endDate: null,
  total: 0,
  overStandard: false,
};

const headlines: {
  [Type in RequestType]: (fields: FieldsOf[Type], reference?: Reference) => Partial<Headline>;
} = {
  trip: ({
    purpose,
    destinationCityId,
    destinationName,
    stops,
    replacesId,
    startDate,
    endDate,
    estimatedTotal,
  }) => ({
    title: purpose,
    destinationCityId,
    destinationName,
    stops,
    replacesId,
    startDate,
    endDate,
    total: estimatedTotal ?? 0,
  }),
  expense: ({ title, lines }, reference) => ({
    title,
    total: reference ? claimTotal(lines.map((line) => completeLine(line, reference))) : 0,
  }),
  leave: (leave, reference) => ({
    title: leave.reason,
    leaveTypeId: leave.leaveTypeId,
    replacesId: leave.replacesId,
    startDate: leave.start,
    endDate: leave.end,
    total: reference
      ? reviewLeave(leave, {
          requestId: '',
          reference,
          today: todayFor(reference),
          ledger: { entitlements: [], requests: [] },
        }).assessment.total
      : 0,
  }),
};

function rowOf<Type extends RequestType>(draft: Draft<Type>, reference?: Reference): DraftRow {
  const { id, type, status, editedAt } = draft;
  const { fields, faults } = parseValues(type, draft.values);
  return {
    id,
    type,
    status,
    editedAt,
    headline: { ...blankHeadline, ...headlines[type](fields, reference) },
    onServer: draft.version > 0,
    waiting: isWaiting(draft),
    conflictCopy: draft.conflict !== null,
    refused: draft.refusal !== null || faults.length > 0,
  };
}

/** This device's drafts of one type as list rows, latest edit first. */
export function useDrafts(type: RequestType): DraftRow[] {
  const reference = useKnownReference();
  const [drafts, setDrafts] = useState(listDrafts);
  // Only while in view: a list under an open form would otherwise be drawn again at every keystroke.
  useFocusEffect(
    useCallback(() => {
      setDrafts(listDrafts());
      void refreshDrafts();
      return subscribeToDrafts(() => setDrafts(listDrafts()));
    }, []),
  );
  return useMemo(
    () =>
      drafts
        .filter((draft) => draft.type === type)
        .map((draft) => rowOf(draft, reference))
        .sort((a, b) => b.editedAt.localeCompare(a.editedAt)),
    [drafts, type, reference],
  );
}
