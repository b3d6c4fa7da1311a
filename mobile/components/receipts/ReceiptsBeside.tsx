import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useI18n } from '@/hooks/wording/useI18n';
import { isSameReceipt, ShownBesideContext } from './shown-beside';
import type { ShownFile } from './shown-file';
import { useViewer } from './useViewer';
import { Pages } from './Viewer';

interface Props {
  files: readonly ShownFile[];
  /** Shown until another is chosen. The first, unless given. */
  first?: ShownFile;
  /** Keeps the pane in place while there are no files. */
  empty?: ReactNode;
  children: ReactNode;
}

/** At a desk, shows the chosen receipt beside the screen inside it. On a phone it is that screen alone. */
export function ReceiptsBeside({ files, first, empty, children }: Props): ReactNode {
  const { t } = useI18n();
  const hasPane = useIsDesk() && (files.length > 0 || empty !== undefined);
  const [chosen, setChosen] = useState<ShownFile>();
  const { viewer, open } = useViewer(files);
  const shown = files.find((file) => isSameReceipt(file, chosen)) ?? first ?? files[0];
  const index = shown ? files.indexOf(shown) : -1;

  function show(wanted: ShownFile): boolean {
    const isHere = files.some((file) => isSameReceipt(file, wanted));
    if (isHere) setChosen(wanted);
    return isHere;
  }

  return (
    <View style={styles.row}>
      <ShownBesideContext value={hasPane ? { shown, show } : null}>
        <View style={styles.screen}>{children}</View>
      </ShownBesideContext>
      {hasPane && (
        <View role="complementary" aria-label={t('receipts.files.viewer')} style={styles.pane}>
          {shown ? (
            <Pages
              file={shown}
              files={files}
              index={index}
              onIndex={(turned) => setChosen(files[turned])}
              onEnlarge={() => open(index)}
            />
          ) : (
            empty
          )}
        </View>
      )}
      {viewer}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screen: { flex: 5 },
  pane: { flex: 4, backgroundColor: colors.pane, borderLeftWidth: 1, borderColor: colors.border },
});
