import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Banner } from '@/components/kit/feedback/Banner';
import { Button } from '@/components/kit/buttons/Button';
import { Card } from '@/components/kit/cards/Card';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { Text } from '@/components/kit/text/Text';
import { sizes, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee, useSavePreferences } from '@/hooks/account/useMe';
import { useNotificationsBlocked } from '@/hooks/notifications/useNotificationsBlocked';
import { useOnline } from '@/hooks/device/useOnline';
import { singleTap } from '@/services/double-tap';

function Setting({ label, field }: { label: string; field: 'notifyByEmail' | 'notifyByPush' }): ReactNode {
  const saved = useEmployee()[field];
  const save = useSavePreferences();
  const online = useOnline();
  const on = (save.isPending ? save.variables[field] : undefined) ?? saved;
  const toggle = singleTap(() => save.mutate({ [field]: !on }));

  return (
    <>
      <View style={styles.row}>
        <Text aria-hidden suppressHighlighting onPress={online ? toggle : undefined} style={styles.label}>
          {label}
        </Text>
        <Switch aria-label={label} value={on} disabled={!online} onValueChange={toggle} />
      </View>
      <ErrorBanner error={save.error} />
    </>
  );
}

export function NotificationSettings(): ReactNode {
  const { t } = useI18n();
  const { notifyByPush } = useEmployee();
  const blocked = useNotificationsBlocked();
  return (
    <Card style={styles.card}>
      <Setting label={t('profile.byEmail')} field="notifyByEmail" />
      <Setting label={t('profile.byPush')} field="notifyByPush" />
      {notifyByPush && blocked && (
        <Banner tone="info" message={t('profile.denied')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => Linking.openSettings()}
          />
        </Banner>
      )}
      <Text variant="meta" color="secondary">
        {t('profile.notificationsHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target },
  label: { flex: 1, paddingVertical: space.md, paddingRight: space.md },
});
