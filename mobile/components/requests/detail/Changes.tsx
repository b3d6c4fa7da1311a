import { groupBy } from '@expense-approval/core/collections';
import type { AnyRequest, Change } from '@expense-approval/core/contracts/requests';
import { changeWords } from '@expense-approval/core/wording/changes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee } from '@/hooks/account/useMe';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { Quote } from '../Quote';
import { useFieldWords } from './field-words';
import { ChangePill, FileChange, FilesOf } from './FileChange';
import { Part, Section } from './Section';

const fileFields = ['receiptFileIds', 'attachmentId'];

export function OneChange({ request, change }: { request: AnyRequest; change: Change }): ReactNode {
  const { t } = useI18n();
  const words = useFieldWords(request);
  const { beforeAndAfter } = changeWords(useOrganisationWords(), request);
  if (!('field' in change)) {
    const { line, kind } = change;
    return (
      <>
        <View style={styles.values}>
          <ChangePill kind={kind === 'lineAdded' ? 'added' : 'removed'} />
          <Text variant="small" style={styles.value}>
            {[words.lineAmount(line), line.description].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <FilesOf request={request} ids={line.receiptFileIds} />
      </>
    );
  }

  const field = words.label(change.field);
  if (fileFields.includes(change.field)) {
    return (
      <>
        <Text variant="meta" color="secondary">
          {field}
        </Text>
        <FileChange request={request} field={field} before={change.before} after={change.after} />
      </>
    );
  }

  const { before, after } = beforeAndAfter(change);
  return (
    <View accessible role="group" aria-label={t('changes.fromTo', { field, before, after })}>
      <Text variant="meta" color="secondary">
        {field}
      </Text>
      <View style={styles.values}>
        <Text variant="small" color="secondary" style={[styles.value, styles.struck]}>
          {before}
        </Text>
        <Icon name="arrow-right" size={16} />
        <Text variant="label" style={styles.value}>
          {after}
        </Text>
      </View>
    </View>
  );
}

/** After a resubmit: what this reader said last time, why it was last returned, and what has changed since. */
export function Changes({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const { heading, sinceReturn } = changeWords(useOrganisationWords(), request);
  const since = sinceReturn(useEmployee().id);
  if (!since) return null;

  const commented = since.decisions.filter(({ comment }) => comment);
  const groups = [...groupBy(request.changes, (change) => ('line' in change ? change.line.id : '')).values()];

  function headingOf(change: Change | undefined): ReactNode {
    if (!change || !('line' in change)) return null;
    return <Text variant="label">{heading(change)}</Text>;
  }

  return (
    <Section title={since.title}>
      {commented.map(({ id, action, actorName, comment }) => (
        <Quote
          key={id}
          label={t(`requests.detail.${action === 'approve' ? 'approvedBy' : 'returnedBy'}`, {
            name: actorName ?? '',
          })}
        >
          {comment ?? ''}
        </Quote>
      ))}
      {groups.length === 0 && <Text variant="small">{t('changes.none')}</Text>}
      <TruncatedList items={groups} first={10}>
        {(changes, index) => (
          <Part key={index} isFirst={index === 0}>
            {headingOf(changes[0])}
            {changes.map((change, position) => (
              <OneChange key={position} request={request} change={change} />
            ))}
          </Part>
        )}
      </TruncatedList>
    </Section>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  value: { flexShrink: 1, maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
