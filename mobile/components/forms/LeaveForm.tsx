import { type Day, yearOf } from '@expense-approval/core/calendar';
import type { LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { LeaveFields } from '@expense-approval/core/contracts/fields';
import type { LeaveLedger } from '@expense-approval/core/contracts/reference';
import { type Half, halves } from '@expense-approval/core/contracts/vocabulary';
import { difference } from '@expense-approval/core/money';
import { leaveBalance, reviewLeave } from '@expense-approval/core/rules/leave';
import { Fragment, type ReactNode, useCallback, useRef } from 'react';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/kit/Card';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { useRequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/useI18n';
import { todayFor } from '@/services/drafts/starting-values';
import type { FormProps } from './FormLoader';
import { FieldRow } from './layout';
import { ReceiptsField } from './ReceiptsField';
import { RequestFormFrame } from './RequestFormFrame';

function Charges({ days, charges }: { days: number; charges: readonly LeaveCharge[] }): ReactNode {
  const { t, formatDays } = useI18n();
  return (
    <Card aria-live="polite">
      <Row strong label={t('requests.detail.workingDays')} value={formatDays(days)} />
      {charges.map(({ year, days: charged, remaining }) => {
        const left = difference(remaining, charged);
        return (
          <Fragment key={year}>
            {charges.length > 1 && (
              <Row label={t('forms.leave.takenFrom', { year })} value={formatDays(charged)} />
            )}
            <Row
              label={t('forms.leave.leftAfter', { year })}
              value={
                <Text color={left < 0 ? 'danger' : 'text'}>
                  {left < 0 ? t('forms.leave.short', { days: formatDays(-left) }) : formatDays(left)}
                </Text>
              }
            />
          </Fragment>
        );
      })}
    </Card>
  );
}

type Span = Pick<LeaveFields, 'start' | 'end' | 'startHalf'>;

function isOneDay({ start, end }: Span): boolean {
  return start !== null && start === end;
}

/** "Morning" on a one-day request means that half, and not from the morning to the end of the day. */
function impliedEndHalf(span: Span): Half {
  return isOneDay(span) ? span.startHalf : 'full';
}

export function LeaveForm({
  opened,
  reference,
  history: ledger,
}: FormProps<'leave', LeaveLedger>): ReactNode {
  const { t, nameOf, formatDays } = useI18n();
  const review = useCallback(
    (fields: LeaveFields, requestId: string) => reviewLeave(fields, { requestId, reference, ledger }),
    [reference, ledger],
  );
  const form = useRequestForm(opened, review);
  const { values, assessment } = form;
  const leaveType = reference.leaveTypes.find(({ id }) => id === values.leaveTypeId);
  const year = yearOf(values.start ?? todayFor(reference));
  const halfOptions = halves.map((value) => ({ value, label: t(`vocabulary.half.${value}`) }));
  const takesHalves =
    leaveType?.allowHalfDay !== false || values.startHalf !== 'full' || values.endHalf !== 'full';
  const isEndHalfChosen = useRef(values.endHalf !== impliedEndHalf(values));

  function setType(id: string | null): void {
    form.setValue('leaveTypeId', id);
    if (reference.leaveTypes.find((type) => type.id === id)?.allowHalfDay) return;
    form.setValue('startHalf', 'full');
    form.setValue('endHalf', 'full');
    isEndHalfChosen.current = false;
  }

  function setDays(start: Day | null, end: Day | null): void {
    form.setValue('start', start);
    form.setValue('end', end);
    if (!isEndHalfChosen.current) form.setValue('endHalf', impliedEndHalf({ ...values, start, end }));
  }

  function setStart(start: Day | null): void {
    setDays(start, start && (values.end === null || values.end < start) ? start : values.end);
  }

  function setStartHalf(half: Half): void {
    form.setValue('startHalf', half);
    if (!isOneDay(values)) return;
    form.setValue('endHalf', half);
    isEndHalfChosen.current = false;
  }

  function setEndHalf(half: Half): void {
    form.setValue('endHalf', half);
    isEndHalfChosen.current = true;
  }

  return (
    <RequestFormFrame
      form={form}
      reference={reference}
      summary={assessment.total > 0 ? formatDays(assessment.total) : undefined}
    >
      <SelectField
        {...form.choice('leaveTypeId')}
        label={t('requests.fields.leaveTypeId')}
        hint={
          leaveType &&
          t('forms.leave.remaining', {
            year,
            days: formatDays(leaveBalance(leaveType, year, ledger).remaining),
          })
        }
        options={reference.leaveTypes.map((type) => ({ value: type.id, label: nameOf(type) }))}
        onChange={setType}
      />
      <FieldRow>
        <DateField {...form.choice('start')} label={t('requests.fields.startDate')} onChange={setStart} />
        {takesHalves && (
          <SelectField
            {...form.choice('startHalf')}
            label={t('requests.fields.startHalf')}
            options={halfOptions}
            onChange={setStartHalf}
          />
        )}
      </FieldRow>
      <FieldRow>
        <DateField
          {...form.choice('end')}
          label={t('requests.fields.endDate')}
          openAt={values.start}
          onChange={(end) => setDays(values.start, end)}
        />
        {takesHalves && (
          <SelectField
            {...form.choice('endHalf')}
            label={t('requests.fields.endHalf')}
            options={halfOptions}
            onChange={setEndHalf}
          />
        )}
      </FieldRow>
      {assessment.total > 0 && <Charges days={assessment.total} charges={assessment.charges} />}
      <TextField {...form.text('reason')} multiline label={t('requests.fields.reason')} />
      <ReceiptsField
        name="attachmentId"
        label={t('requests.fields.attachmentId')}
        optional={!leaveType?.requiresAttachment}
        error={form.errorAt('attachmentId')}
        fileIds={values.attachmentId ? [values.attachmentId] : []}
        limit={1}
        uploaded={form.saved?.files}
        refusedId={form.draft.refusal?.fileId}
        receipts={form.receipts}
        onAdd={(fileId) => form.setValue('attachmentId', fileId)}
        onRemove={() => form.setValue('attachmentId', null)}
      />
    </RequestFormFrame>
  );
}
