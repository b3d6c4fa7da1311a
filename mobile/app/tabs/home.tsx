import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FullWidth, useColumn } from '@/components/frames/FullWidth';
import { useRefresh } from '@/components/frames/refresh';
import { contentStyle, Screen } from '@/components/frames/Screen';
import { useAreas } from '@/components/home/areas';
import { ForYou } from '@/components/home/ForYou';
import { Grid } from '@/components/home/Grid';
import { Tile } from '@/components/home/Tile';
import { Text } from '@/components/kit/text/Text';
import { AddReceiptsButton } from '@/components/receipts/AddReceiptsButton';
import { space, textGrowth } from '@/constants/theme';
import { useEmployee, useMe } from '@/hooks/account/useMe';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useLargeText } from '@/hooks/device/useLargeText';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useSpending } from '@/hooks/reference/useSpending';
import { useI18n } from '@/hooks/wording/useI18n';
import { reloadIfOutdated } from '@/services/page';

function Home(): ReactNode {
  const { t } = useI18n();
  const { name, orgName } = useEmployee();
  const router = useRouter();
  const areas = useAreas();
  const width = useColumn();
  const isDesk = useIsDesk();
  const refresh = useRefresh(useMe(), useSpending().refetch);
  // In half a phone's width, an enlarged label would break within its word.
  const phoneColumns = useLargeText() ? 1 : 2;
  useFocusEffect(reloadIfOutdated);

  const header = (
    <View style={[width, styles.header, isDesk && styles.deskHeader]}>
      <View style={styles.greeting}>
        <Text role="heading" variant="listTitle" numberOfLines={2}>
          {t('home.greeting', { name })}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2} maxFontSizeMultiplier={textGrowth.limited}>
          {orgName}
        </Text>
      </View>
      {refresh.button}
      {isDesk && (
        <View style={styles.headerAction}>
          <AddReceiptsButton />
        </View>
      )}
    </View>
  );

  return (
    <Screen header={header}>
      <ScrollView contentContainerStyle={[contentStyle, width]} refreshControl={refresh.control}>
        {refresh.failure}
        {!isDesk && <AddReceiptsButton />}
        <Grid columns={isDesk ? areas.length : phoneColumns}>
          {areas.map((area) => (
            <Tile key={area.label} {...area} onPress={() => router.navigate(area.link)} />
          ))}
        </Grid>
        <ForYou />
      </ScrollView>
    </Screen>
  );
}

export default function HomeScreen(): ReactNode {
  return (
    <FullWidth>
      <Home />
    </FullWidth>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.gutter,
    paddingRight: space.md,
    paddingBottom: space.lg,
  },
  deskHeader: { paddingRight: space.gutter },
  headerAction: { minWidth: 180 },
  greeting: { flex: 1, gap: 2 },
});
