import type { Payable, Payee } from '@expense-approval/core/contracts/finance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Card } from '@/components/kit/cards/Card';
import { Icon } from '@/components/kit/text/Icon';
import { Text } from '@/components/kit/text/Text';
import { IconNote } from '@/components/requests/IconNote';
import { TruncatedList } from '@/components/requests/TruncatedList';
import { colors, sizes, space } from '@/constants/theme';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useBaseMoney } from '@/hooks/wording/useBaseMoney';
import { useI18n } from '@/hooks/wording/useI18n';
import { financeDetailLink } from '@/services/links';

interface Choosing {
  chosenIds: ReadonlySet<string>;
  onChoose(ids: string[], isChosen: boolean): void;
}

function ChooseBox({
  label,
  ids,
  chosenIds,
  onChoose,
}: Choosing & { label: string; ids: string[] }): ReactNode {
  const checked = ids.length > 0 && ids.every((id) => chosenIds.has(id));
  return (
    <Tappable
      repeatable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={ids.length === 0}
      style={styles.box}
      onPress={() => onChoose(ids, !checked)}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={checked ? colors.brand : colors.secondary}
      />
    </Tappable>
  );
}

function Amount({
  title,
  total,
  variant,
}: {
  title: string;
  total: number;
  variant: 'cardTitle' | 'body';
}): ReactNode {
  const money = useBaseMoney();
  return (
    <View style={styles.spread}>
      <Text variant={variant} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant={variant}>{money(total)}</Text>
    </View>
  );
}

function ClaimRow({ claim, ...choosing }: Choosing & { claim: Payable }): ReactNode {
  const { t, formatMomentDay } = useI18n();
  const router = useRouter();
  const { id, number, obstacle } = claim;
  return (
    <View style={[styles.row, styles.claim]}>
      <ChooseBox label={number} ids={obstacle === 'held' ? [] : [id]} {...choosing} />
      <Tappable style={styles.words} onPress={() => router.push(financeDetailLink({ type: 'expense', id }))}>
        <Amount variant="body" title={claim.title || t('requests.list.untitled')} total={claim.total} />
        <Text variant="meta" color="secondary">
          {`${number} · ${t('finance.pay.approvedOn', { day: formatMomentDay(claim.approvedAt) })}`}
        </Text>
        {obstacle && (
          <IconNote icon="alert-outline" color="warning">
            {t(`finance.pay.obstacle.${obstacle}`)}
          </IconNote>
        )}
      </Tappable>
    </View>
  );
}

/** Choosing the employee leaves out the claims with a warning, which are chosen one by one. */
export function PayeeCard({ payee, ...choosing }: Choosing & { payee: Payee }): ReactNode {
  const { name, code, department, total, claims } = payee;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ChooseBox
          label={name}
          ids={claims.flatMap(({ id, obstacle }) => (obstacle ? [] : id))}
          {...choosing}
        />
        <View style={styles.words}>
          <Amount variant="cardTitle" title={name} total={total} />
          <Text variant="meta" color="secondary">{`${code} · ${department}`}</Text>
        </View>
      </View>
      <TruncatedList items={claims} first={10}>
        {(claim) => <ClaimRow key={claim.id} claim={claim} {...choosing} />}
      </TruncatedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingLeft: space.xs, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  claim: { borderTopWidth: 1, borderColor: colors.border },
  box: { width: sizes.target, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: 2, paddingVertical: 11 },
  spread: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
});
