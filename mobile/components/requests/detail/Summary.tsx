import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { Figure } from '@/components/kit/text/Figure';
import { Text } from '@/components/kit/text/Text';
import { colors, space } from '@/constants/theme';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { IconNote } from '../IconNote';
import { StatusPills } from '../RequestCard';
import { WaitedNote } from '../WaitedNote';
import { WaitingNote } from '../WaitingNote';

function ownWordsOf(request: AnyRequest): string {
  if (request.type === 'expense') return request.title;
  return request.type === 'trip' ? request.purpose : request.reason;
}

/** What it is, how much, whose, and where it stands. */
export function Summary({ request, isOwn }: { request: AnyRequest; isOwn: boolean }): ReactNode {
  const words = useHeadlineWords();
  const { type, total, number, status, applicant, waitingOn, allowed } = request;
  const { title } = words.titles({ ...request, title: ownWordsOf(request) });
  // A claim's title is shown nowhere else.
  const mostLines = type === 'expense' ? undefined : 4;
  const dates =
    request.type !== 'expense' &&
    words.dates(request.type === 'trip' ? request : { startDate: request.start, endDate: request.end });
  const waiting =
    waitingOn &&
    (allowed.includes('approve') ? <WaitedNote step={waitingOn} /> : <WaitingNote step={waitingOn} />);
  return (
    <Card>
      <View>
        <View style={styles.spread}>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={mostLines}
            style={styles.shrink}
          >
            {title}
          </Text>
          {total > 0 && (
            <Figure color="brandText" style={styles.shrink}>
              {words.quantity(type, request.approvedTotal ?? total)}
            </Figure>
          )}
        </View>
        {dates ? (
          <Text variant="small" color="muted">
            {dates}
          </Text>
        ) : null}
      </View>
      <View style={[styles.spread, styles.status]}>
        {number ? (
          <Text selectable variant="meta" color="secondary">
            {number}
          </Text>
        ) : null}
        <StatusPills status={status} overStandard={request.findings.length > 0} facts={request} />
      </View>
      {(!isOwn || waiting) && (
        <View style={styles.people}>
          {!isOwn && (
            <IconNote icon="account-outline" color="text">
              {[applicant.name, applicant.department, applicant.grade].join(' · ')}
            </IconNote>
          )}
          {waiting}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  status: { rowGap: space.xs },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  people: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
});
