import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/kit/cards/Card';
import { Icon } from '@/components/kit/text/Icon';
import { SectionTitle } from '@/components/kit/text/SectionTitle';
import { Text } from '@/components/kit/text/Text';
import { colors, radius, space, tones } from '@/constants/theme';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';
import { useForYouRows } from './for-you-rows';
import { Grid } from './Grid';

/** Shows nothing when there is nothing. */
export function ForYou(): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const rows = useForYouRows();
  const columns = useIsDesk() ? 2 : 1;
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={t('home.forYou.title')} style={styles.section}>
      <SectionTitle>{t('home.forYou.title')}</SectionTitle>
      <Grid columns={columns}>
        {rows.map(({ key, icon, tone, title, detail, link }) => (
          <Card key={key} style={styles.card} onPress={() => router.push(link)}>
            <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
              <Icon name={icon} color={tones[tone].text} />
            </View>
            <View style={styles.words}>
              <Text variant="section">{title}</Text>
              <Text variant="meta" color="secondary" numberOfLines={2}>
                {detail}
              </Text>
            </View>
            <Icon name="chevron-right" color={colors.secondary} />
          </Card>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  words: { flex: 1 },
});
