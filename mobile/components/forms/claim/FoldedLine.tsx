import { dequal } from 'dequal/lite';
import { type ReactNode, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Card } from '@/components/kit/cards/Card';
import { Pill } from '@/components/kit/cards/Pill';
import { Text } from '@/components/kit/text/Text';
import { space, textGrowth, tones } from '@/constants/theme';
import { useOnline } from '@/hooks/device/useOnline';
import { useI18n } from '@/hooks/wording/useI18n';
import type { DraftHandle } from '@/services/drafts/handle';
import type { FillableField } from '@/services/drafts/values/values';
import type { LineSummary } from './line-summary';
import { LineThumbnail } from './LineThumbnail';

function Marks({ line: { toCheck, missing, flag, isFaulty, fileIds } }: { line: LineSummary }): ReactNode {
  const { t } = useI18n();
  const named = (fields: readonly FillableField[]): { fields: string } => ({
    fields: fields.map((name) => t(`receipts.line.fields.${name}`)).join(t('receipts.line.separator')),
  });
  const lacksReceipt = fileIds.length === 0;
  if (toCheck.length + missing.length === 0 && !flag && !isFaulty && !lacksReceipt) return null;
  return (
    <View style={styles.pills}>
      {toCheck.length > 0 && (
        <Pill tone="info" icon="help-circle-outline" label={t('receipts.line.check', named(toCheck))} />
      )}
      {missing.length > 0 && (
        <Pill tone="warning" icon="pencil-outline" label={t('receipts.line.missing', named(missing))} />
      )}
      {lacksReceipt && <Pill tone="warning" label={t('forms.claim.noReceipt')} />}
      {flag && (
        <Pill
          tone="warning"
          icon="alert-outline"
          label={t(flag === 'explained' ? 'findings.overStandard' : 'forms.claim.reasonNeeded')}
        />
      )}
      {isFaulty && <Pill tone="error" icon="alert-circle-outline" label={t('forms.claim.unfinished')} />}
    </View>
  );
}

interface Props {
  line: LineSummary;
  handle: DraftHandle;
  onOpen(id: string): void;
}

function Line({ line, handle, onOpen }: Props): ReactNode {
  const { t, formatDay, formatMoney } = useI18n();
  const online = useOnline();
  const { position, category, date, nights, amount, reading, toCheck } = line;
  const markOn = (...fields: FillableField[]): object | false =>
    fields.some((name) => toCheck.includes(name)) && styles.uncertain;
  const unnamed = t(line.fileIds.length > 0 && reading ? 'receipts.line.receipt' : 'forms.claim.noCategory');
  const name = `${position}. ${category ? t(`vocabulary.category.${category}`) : unnamed}`;
  const money = amount === null ? '—' : formatMoney(amount, line.currency);
  const when = [date && formatDay(date), nights && t('common.nights', { count: nights })]
    .filter(Boolean)
    .join(' · ');
  const note = reading
    ? t(`receipts.line.${reading === 'pending' && !online ? 'waiting' : reading}`)
    : line.description;

  return (
    <Card style={styles.card}>
      <LineThumbnail
        handle={handle}
        fileIds={line.fileIds}
        position={position}
        caption={[name, money, when, line.description].filter(Boolean).join(' · ')}
      />
      <Tappable style={styles.body} onPress={() => onOpen(line.id)}>
        <View style={styles.row}>
          <Text
            variant="section"
            color={category ? 'text' : 'secondary'}
            numberOfLines={1}
            style={styles.grow}
          >
            {name}
          </Text>
          <Text
            variant="section"
            maxFontSizeMultiplier={textGrowth.limited}
            style={markOn('amount', 'currency')}
          >
            {money}
          </Text>
        </View>
        <Text variant="meta" color={reading === 'unreadable' ? 'warning' : 'secondary'} numberOfLines={1}>
          <Text variant="meta" color="secondary" style={markOn('date', 'nights')}>
            {when}
          </Text>
          {when && note ? ` · ${note}` : note}
        </Text>
        <Marks line={line} />
      </Tappable>
    </Card>
  );
}

export const FoldedLine = memo(
  Line,
  (before, after) =>
    before.handle === after.handle && before.onOpen === after.onOpen && dequal(before.line, after.line),
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: 0,
    marginBottom: space.sm,
    width: '100%',
  },
  body: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  uncertain: { color: tones.info.text, textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingTop: 2 },
});
