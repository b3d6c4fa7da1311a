import { yearOf } from '@expense-approval/core/calendar';
import type { LeaveCharge } from '@expense-approval/core/contracts/assessment';
import type { LeaveFields } from '@expense-approval/core/contracts/fields';
import type { LeaveLedger } from '@expense-approval/core/contracts/reference';
import { halves } from '@expense-approval/core/contracts/vocabulary';
import { difference } from '@expense-approval/core/money';
import { leaveBalance, ledgerWithout, reviewLeave } from '@expense-approval/core/rules/leave';
import { findReplaced } from '@expense-approval/core/rules/replacement';
import { Fragment, type ReactNode } from 'react';
import { DateField } from '@/components/fields/DateField';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { Card } from '@/components/kit/cards/Card';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { NoticeList } from '@/components/requests/NoticeList';
import { useLeaveSpan } from '@/hooks/forms/useLeaveSpan';
import { useRequestForm } from '@/hooks/forms/useRequestForm';
import { useI18n } from '@/hooks/wording/useI18n';
import { todayFor } from '@/services/drafts/values/starting-values';
import { ChangeBanner } from './ChangeBanner';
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

export function LeaveForm({
  handle,
  reference,
  history: ledger,
}: FormProps<'leave', LeaveLedger>): ReactNode {
  const { t, nameOf, formatDays } = useI18n();
  const form = useRequestForm(handle, (fields: LeaveFields, requestId) =>
    reviewLeave(fields, { requestId, reference, ledger, today: todayFor(reference) }),
  );
  const { values, fields, assessment, set, errorAt } = form;
  const { replaced } = findReplaced(form.draft.id, fields.replacesId, ledger.requests);
  const span = useLeaveSpan(form);
  const leaveType = reference.leaveTypes.find(({ id }) => id === values.leaveTypeId);
  const year = yearOf(fields.start ?? todayFor(reference));
  const halfOptions = halves.map((value) => ({ value, label: t(`vocabulary.half.${value}`) }));
  const takesHalves =
    leaveType?.allowHalfDay !== false || values.startHalf !== 'full' || values.endHalf !== 'full';

  function setType(leaveTypeId: string | null): void {
    set({ leaveTypeId });
    if (!reference.leaveTypes.find(({ id }) => id === leaveTypeId)?.allowHalfDay) span.makeWholeDays();
  }

  return (
    <RequestFormFrame
      form={form}
      reference={reference}
      summary={assessment.total > 0 ? formatDays(assessment.total) : undefined}
    >
      <ChangeBanner
        number={replaced?.number}
        error={errorAt('replacesId')}
        onMakeNew={() => set({ replacesId: null })}
      />
      <SelectField
        name="leaveTypeId"
        value={values.leaveTypeId}
        error={errorAt('leaveTypeId')}
        label={t('requests.fields.leaveTypeId')}
        hint={
          leaveType &&
          t('forms.leave.remaining', {
            year,
            days: formatDays(leaveBalance(leaveType, year, ledgerWithout(ledger, replaced?.id)).remaining),
          })
        }
        options={reference.leaveTypes.map((type) => ({ value: type.id, label: nameOf(type) }))}
        onChange={setType}
      />
      <FieldRow>
        <DateField
          name="start"
          value={values.start}
          error={errorAt('start')}
          onUnreadable={(start) => set({ start })}
          label={t('requests.fields.startDate')}
          onChange={span.setStart}
        />
        {takesHalves && (
          <SelectField
            name="startHalf"
            value={values.startHalf}
            error={errorAt('startHalf')}
            label={t('requests.fields.startHalf')}
            options={halfOptions}
            onChange={span.setStartHalf}
          />
        )}
      </FieldRow>
      <FieldRow>
        <DateField
          name="end"
          value={values.end}
          error={errorAt('end')}
          onUnreadable={(end) => set({ end })}
          label={t('requests.fields.endDate')}
          openAt={fields.start}
          onChange={span.setEnd}
        />
        {takesHalves && (
          <SelectField
            name="endHalf"
            value={values.endHalf}
            error={errorAt('endHalf')}
            label={t('requests.fields.endHalf')}
            options={halfOptions}
            onChange={span.setEndHalf}
          />
        )}
      </FieldRow>
      {assessment.total > 0 && <Charges days={assessment.total} charges={assessment.charges} />}
      <NoticeList notices={assessment.notices} noStandard={assessment.noStandard} />
      <TextField
        name="reason"
        value={values.reason}
        error={errorAt('reason')}
        onChangeText={(reason) => set({ reason })}
        multiline
        label={t('requests.fields.reason')}
      />
      <ReceiptsField
        name="attachmentId"
        label={t('requests.fields.attachmentId')}
        optional={!leaveType?.requiresAttachment}
        error={errorAt('attachmentId')}
        fileIds={values.attachmentId ? [values.attachmentId] : []}
        limit={1}
        handle={handle}
        place={(leave, [attachmentId = null]) => ({ ...leave, attachmentId })}
        onRemove={() => set({ attachmentId: null })}
      />
    </RequestFormFrame>
  );
}
