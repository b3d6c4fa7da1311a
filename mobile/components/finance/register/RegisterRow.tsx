import { receiptNoticeKinds } from '@expense-approval/core/contracts/assessment';
import type { RegisterItem } from '@expense-approval/core/contracts/finance';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Text } from '@/components/kit/text/Text';
import { RequestCard, StatusPills } from '@/components/requests/RequestCard';
import { colors, radius, sizes, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useHeadlineWords } from '@/hooks/wording/useHeadlineWords';
import { useI18n } from '@/hooks/wording/useI18n';
import { financeDetailLink } from '@/services/links';

const columnNames = ['number', 'applicant', 'title', 'status', 'amount'] as const;

export function RegisterHeadings(): ReactNode {
  const { t } = useI18n();
  return (
    <View style={[styles.row, styles.headings]}>
      {columnNames.map((name) => (
        <View key={name} style={styles[name]}>
          <Text variant="label" color="muted">
            {t(`finance.register.column.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

function Cell({
  column,
  text,
  note,
}: {
  column: (typeof columnNames)[number];
  text: string;
  note: string;
}): ReactNode {
  return (
    <View style={styles[column]}>
      <Text variant="small" numberOfLines={1}>
        {text}
      </Text>
      {note ? (
        <Text variant="meta" color="secondary" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** A row of the table at a desk, and a card on a phone. */
export const RegisterRow = memo(function RegisterRow({ item }: { item: RegisterItem }): ReactNode {
  const { t, formatMomentDay } = useI18n();
  const words = useHeadlineWords();
  const router = useRouter();
  const isDesk = useIsDesk();
  const { type, number, applicant, department, status, overStandard, flags, batch } = item;
  const open = (): void => router.push(financeDetailLink(item));
  const day = formatMomentDay(item.submittedAt ?? item.createdAt);
  const about = [words.subject(item), item.title].filter(Boolean).join(' · ') || t('requests.list.untitled');
  const amount = words.quantity(type, item.amount);
  const receiptNotices = receiptNoticeKinds.filter((kind) => flags.includes(kind));
  const labels = { status, overStandard, receiptNotices, facts: item };

  if (!isDesk)
    return (
      <RequestCard
        title={applicant.name}
        quantity={amount}
        subtitle={about}
        number={number}
        date={day}
        onPress={open}
        {...labels}
      />
    );
  const charged = [item.costCentres.join(', '), batch && t('finance.batch.title', { number: batch })];
  return (
    <Tappable style={styles.row} onPress={open}>
      <Cell column="number" text={number ?? ''} note={day} />
      <Cell column="applicant" text={applicant.name} note={department} />
      <Cell column="title" text={about} note={charged.filter(Boolean).join(' · ')} />
      <View style={styles.status}>
        <StatusPills {...labels} />
      </View>
      <View style={styles.amount}>
        <Text variant="label">{amount}</Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  headings: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  number: { width: 104 },
  applicant: { flex: 2 },
  title: { flex: 3 },
  status: { flex: 3, alignItems: 'flex-end' },
  amount: { width: 140, alignItems: 'flex-end' },
});
