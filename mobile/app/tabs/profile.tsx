import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LargeHeader } from '@/components/frames/Header';
import { contentStyle, Screen } from '@/components/frames/Screen';
import { Card } from '@/components/kit/cards/Card';
import { Row } from '@/components/kit/cards/Row';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Text } from '@/components/kit/text/Text';
import { AwayCard } from '@/components/profile/AwayCard';
import { LanguagePills } from '@/components/profile/LanguagePills';
import { NotificationSettings } from '@/components/profile/NotificationSettings';
import { SignOutButton } from '@/components/profile/SignOutButton';
import { colors, radius, space } from '@/constants/theme';
import { useI18n } from '@/hooks/wording/useI18n';
import { useEmployee } from '@/hooks/account/useMe';

export default function ProfileScreen(): ReactNode {
  const { t } = useI18n();
  const { name, email, orgName, department, grade, roles } = useEmployee();
  const roleNames = roles.map((role) => t(`vocabulary.employeeRole.${role}`));

  return (
    <Screen header={<LargeHeader isTab title={t('profile.title')} />}>
      <ScrollView contentContainerStyle={contentStyle}>
        <Card>
          <View style={styles.person}>
            <View aria-hidden style={styles.avatar}>
              <Text variant="heading" color="brandText" maxFontSizeMultiplier={1}>
                {[...name][0]?.toUpperCase()}
              </Text>
            </View>
            <View style={styles.names}>
              <Text variant="cardTitle">{name}</Text>
              <Text variant="meta" color="secondary">
                {email}
              </Text>
            </View>
          </View>
          <Row label={t('profile.company')} value={orgName} />
          <Row label={t('profile.department')} value={department} />
          <Row label={t('profile.role')} value={roleNames.join(t('common.listSeparator'))} />
          <Row label={t('profile.grade')} value={grade} />
        </Card>

        <AwayCard />

        <SectionTitle>{t('profile.language')}</SectionTitle>
        <Card>
          <LanguagePills />
          <Text variant="meta" color="secondary">
            {t('profile.languageHint')}
          </Text>
        </Card>

        <SectionTitle>{t('profile.notifications')}</SectionTitle>
        <NotificationSettings />

        <View style={styles.footer}>
          <SignOutButton />
          <Text variant="meta" color="muted" style={styles.version}>
            {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
    paddingBottom: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  names: { flex: 1 },
  footer: { gap: space.md, marginTop: space.md },
  version: { textAlign: 'center' },
});
