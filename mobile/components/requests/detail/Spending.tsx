import type { TripSpending } from '@expense-approval/core/contracts/assessment';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/kit/text/Icon';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { colors, sizes, space } from '@/constants/theme';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRouter } from '@/hooks/navigation/useRouter';
import { requestLink, type Link } from '@/services/links';
import { TripSpendingBars } from '../TripSpendingBars';
import { Part, Section } from './Section';

interface MentionProps {
  title: string;
  note: string;
  /** Without it, the reader may not be able to open that request. */
  link?: Link;
}

function Mention({ title, note, link }: MentionProps): ReactNode {
  const router = useRouter();
  const words = (
    <View style={styles.words}>
      <Text variant="label" color={link ? 'brandText' : 'text'} numberOfLines={2}>
        {title}
      </Text>
      <Text variant="meta" color="secondary">
        {note}
      </Text>
    </View>
  );
  if (!link) return <View style={styles.mention}>{words}</View>;
  return (
    <Tappable role="link" style={styles.mention} onPress={() => router.push(link)}>
      {words}
      <Icon name="chevron-right" color={colors.brand} />
    </Tappable>
  );
}

function TripOfClaim({ trip, isOwn }: { trip: TripSpending; isOwn: boolean }): ReactNode {
  const { t } = useI18n();
  const { subject, dates } = useHeadlineWords();
  return (
    <Section title={t('requests.detail.spending')}>
      <Mention
        title={subject(trip) ?? trip.number}
        note={`${trip.number} · ${dates(trip)}`}
        link={isOwn ? requestLink({ type: 'trip', id: trip.tripId }) : undefined}
      />
      <Part>
        <TripSpendingBars spending={trip} />
      </Part>
    </Section>
  );
}

/** An approved trip's spending and claims, or the trips that a claim is on. */
export function Spending({ request, isOwn }: { request: AnyRequest; isOwn: boolean }): ReactNode {
  const { t } = useI18n();
  const money = useBaseMoney();
  if (request.type === 'expense')
    return request.spending.map((trip) => <TripOfClaim key={trip.tripId} trip={trip} isOwn={isOwn} />);

  const [spending] = request.spending;
  if (!spending) return null;
  return (
    <>
      <Section title={t('requests.detail.spending')}>
        <TripSpendingBars spending={spending} />
      </Section>
      {isOwn && spending.claims.length > 0 && (
        <Section title={t('requests.detail.claims')}>
          {spending.claims.map(({ id, title, number, status, spent }, index) => (
            <Part key={id} isFirst={index === 0}>
              <Mention
                title={title}
                note={[number, money(spent), t(`vocabulary.status.${status}`)].join(' · ')}
                link={requestLink({ type: 'expense', id })}
              />
            </Part>
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mention: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.target },
  words: { flex: 1 },
});
