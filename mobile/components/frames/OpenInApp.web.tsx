import { requestPaths } from '@expense-approval/core/contracts/vocabulary';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { IconButton } from '@/components/kit/buttons/IconButton';
import { appScheme } from '@/constants/app-scheme';
import { colors, column, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import type * as native from './OpenInApp';

const dismissedKey = 'open-in-app-dismissed';
const mailedPath = new RegExp(`^(approvals/)?(${Object.values(requestPaths).join('|')})/(?!form)[^/]+$`);

function shownPath(): string {
  return window.location.pathname.replace(/^\/app\//, '');
}

function cameFromMailOnPhone(): boolean {
  const [load] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return (
    /Android|iPhone|iPad/.test(navigator.userAgent) &&
    !window.matchMedia('(display-mode: standalone)').matches &&
    load?.type !== 'reload' &&
    mailedPath.test(shownPath())
  );
}

/** For a link that the phone gave to the browser. Someone who closes it is not offered the app again. */
export const OpenInApp: typeof native.OpenInApp = function OpenInApp() {
  const { t } = useI18n();
  const [offered, setOffered] = useState(() => cameFromMailOnPhone() && !localStorage.getItem(dismissedKey));
  if (!offered) return null;

  function dismiss(): void {
    setOffered(false);
    localStorage.setItem(dismissedKey, 'true');
  }

  return (
    <View role="complementary" style={styles.bar}>
      <View style={styles.row}>
        <Button
          variant="text"
          label={t('home.openInApp')}
          onPress={() => window.location.assign(`${appScheme}://${shownPath()}`)}
        />
        <IconButton icon="close" label={t('home.stayInBrowser')} onPress={dismiss} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
});
