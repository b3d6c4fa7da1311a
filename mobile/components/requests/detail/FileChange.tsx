import type { AnyRequest, FieldValue } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/kit/cards/Pill';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  request: AnyRequest;
  /** The field's name in words. */
  field: string;
  before: FieldValue;
  after: FieldValue;
}

export function ChangePill({ kind }: { kind: 'added' | 'removed' }): ReactNode {
  const { t } = useI18n();
  const look =
    kind === 'added'
      ? ({ tone: 'success', icon: 'plus' } as const)
      : ({ tone: 'error', icon: 'minus' } as const);
  return <Pill {...look} label={t(`changes.${kind}`)} />;
}

export function FilesOf({ request, ids }: { request: AnyRequest; ids: readonly string[] }): ReactNode {
  const known = [...request.files, ...(request.removedFiles ?? [])];
  return <Thumbnails files={ids.map((id) => ({ id, mime: known.find((file) => file.id === id)?.mime }))} />;
}

function idsOnlyIn(value: FieldValue, other: FieldValue): string[] {
  const others = [other].flat();
  return [value].flat().filter((id): id is string => typeof id === 'string' && !others.includes(id));
}

/** Each receipt or attachment that was added or removed, as a picture that opens. */
export function FileChange({ request, field, before, after }: Props): ReactNode {
  const { t } = useI18n();
  const files = { added: idsOnlyIn(after, before), removed: idsOnlyIn(before, after) };
  return (['removed', 'added'] as const)
    .filter((kind) => files[kind].length > 0)
    .map((kind) => (
      <View key={kind} role="group" aria-label={`${field}: ${t(`changes.${kind}`)}`} style={styles.row}>
        <View style={styles.label}>
          <ChangePill kind={kind} />
        </View>
        <View style={styles.files}>
          <FilesOf request={request} ids={files[kind]} />
        </View>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 96, alignItems: 'flex-start' },
  files: { flex: 1 },
});
