import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/kit/buttons/Tappable';
import { Icon } from '@/components/kit/text/Icon';
import { Preview } from '@/components/receipts/Preview';
import { useDraftFiles } from '@/components/receipts/useDraftFiles';
import { useViewer } from '@/components/receipts/useViewer';
import { colors, radius, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useI18n } from '@/hooks/wording/useI18n';
import type { DraftHandle } from '@/services/drafts/handle';
import type { LineValues } from '@/services/drafts/values/values';

const paneHeight = 180;

/** The receipt that filled an open line, above its fields. It scrolls, and a tap opens it full-screen. */
export function ReceiptPane({ handle, line }: { handle: DraftHandle; line: LineValues }): ReactNode {
  const { t } = useI18n();
  // Not for a receipt that is added while the line is open, when it would push the fields down.
  const [isShown] = useState(line.followsReceipts === true && line.receiptFileIds.length > 0);
  const [aspectRatio, setAspectRatio] = useState<number>();
  const files = useDraftFiles(handle, line.receiptFileIds);
  const { viewer, open } = useViewer(files);
  const isBeside = useIsDesk();
  const [first] = files;
  if (!isShown || isBeside || !first) return null;
  return (
    <View style={styles.pane}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.content}>
        <Tappable
          aria-label={t('receipts.line.enlarge')}
          style={[styles.page, aspectRatio ? { aspectRatio } : { height: paneHeight - 2 }]}
          onPress={() => open(0)}
        >
          <Preview
            key={first.id}
            legible
            file={first}
            onLoad={({ width, height }) => setAspectRatio(width / height)}
          />
        </Tappable>
      </ScrollView>
      <View style={styles.lens}>
        <Icon name="magnify-plus-outline" size={18} color={colors.onBrand} />
      </View>
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {
    height: paneHeight,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.chip,
  },
  content: { flexGrow: 1, justifyContent: 'center' },
  page: { width: '100%', alignItems: 'center', justifyContent: 'center' },
  lens: {
    position: 'absolute',
    right: space.sm,
    top: space.sm,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
