import { type ReceiptNoticeKind, receiptNoticeKinds } from '@expense-approval/core/contracts/assessment';
import type { Status } from '@expense-approval/core/contracts/vocabulary';
import { type LabelledFacts, secondLabels } from '@expense-approval/core/wording/labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { Pill, StatusPill } from '@/components/kit/cards/Pill';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { colors, space, textGrowth } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';

interface Labels {
  status?: Status;
  overStandard: boolean;
  /** The gravest is shown. */
  receiptNotices?: readonly ReceiptNoticeKind[];
  /** What gives it a second label. */
  facts?: LabelledFacts;
  /** `toAnswer` is an open question as its applicant sees it. */
  question?: keyof typeof questionTones;
}

const questionTones = { toAnswer: 'warning', open: 'neutral', answered: 'success' } as const;

const paymentTones = {
  waiting: 'neutral',
  batched: 'info',
  paid: 'success',
  exported: 'neutral',
  void: 'error',
} as const;

export function StatusPills({
  status,
  overStandard,
  receiptNotices,
  question,
  facts = {},
}: Labels): ReactNode {
  const words = useI18n();
  const { t } = words;
  const { payment, ...plainFacts } = facts;
  const notice = receiptNoticeKinds.find((kind) => receiptNotices?.includes(kind));
  return (
    <View style={styles.pills}>
      {question && (
        <Pill
          tone={questionTones[question]}
          icon="comment-text-outline"
          label={t(`comments.mark.${question}`)}
        />
      )}
      {notice && <Pill tone="warning" icon="receipt-text-outline" label={t(`findings.flag.${notice}`)} />}
      {overStandard && <Pill tone="warning" icon="alert-outline" label={t('findings.overStandard')} />}
      {status && <StatusPill status={status} />}
      {payment && <Pill tone={paymentTones[payment]} label={t(`payment.state.${payment}`)} />}
      {secondLabels(words, plainFacts).map((label) => (
        <Pill key={label} label={label} />
      ))}
    </View>
  );
}

interface Props extends Labels {
  title: string;
  quantity: string;
  subtitle: string;
  /** A draft has none. */
  number?: string | null;
  date: string;
  /** Under a rule, at the bottom. */
  footer?: ReactNode;
  /** Makes the card a checkbox. */
  checked?: boolean;
  onPress(): void;
}

/** A row of a request list or of the inbox. */
export function RequestCard({
  title,
  quantity,
  subtitle,
  number,
  date,
  footer,
  checked,
  onPress,
  ...labels
}: Props): ReactNode {
  const pills = <StatusPills {...labels} />;
  // A pending row of the inbox has no status, and the short note at its foot leaves room for its flags.
  const flagsInFooter = Boolean(footer) && !labels.status;
  return (
    <Card onPress={onPress} {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}>
      <View style={styles.heading}>
        <View style={styles.top}>
          {checked !== undefined && (
            <Icon
              name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={24}
              color={checked ? colors.brand : colors.secondary}
            />
          )}
          <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="cardTitle" maxFontSizeMultiplier={textGrowth.limited} style={styles.quantity}>
            {quantity}
          </Text>
        </View>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.bottom}>
        <Text variant="meta" color="secondary">
          {number ? `${number} · ${date}` : date}
        </Text>
        {!flagsInFooter && pills}
      </View>
      {footer ? (
        <View style={[styles.bottom, styles.footer]}>
          <View style={styles.notes}>{footer}</View>
          {flagsInFooter && pills}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  quantity: { maxWidth: '100%', marginLeft: 'auto' },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    flexShrink: 1,
    marginLeft: 'auto',
    gap: 6,
  },
  notes: { gap: space.xs, maxWidth: '100%' },
  footer: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.border },
});
