import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BatchList } from '@/components/finance/paying/BatchList';
import { ToPayList } from '@/components/finance/paying/ToPayList';
import { Register } from '@/components/finance/register/Register';
import { FullWidth } from '@/components/frames/FullWidth';
import { Tabs } from '@/components/kit/inputs/Tabs';
import { space } from '@/constants/theme';
import { useRegisterFilter } from '@/hooks/finance/useRegisterFilter';
import { useParams } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';
import type { ScreenParams } from '@/services/links';

const tabNames = ['pay', 'batches', 'register'] as const;

export default function FinanceScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation<NavigationProp<ScreenParams, 'Finance'>>();
  const params = useParams<'Finance'>();
  const tab = tabNames.find((name) => name === params.tab) ?? 'pay';
  const [hasSwitched, setHasSwitched] = useState(false);
  // Here, so that it outlasts a look at another tab.
  const [filter, setFilter] = useRegisterFilter();

  const tabs = (
    <View style={styles.tabs}>
      <Tabs
        options={tabNames.map((value) => ({ value, label: t(`finance.tabs.${value}`) }))}
        value={tab}
        autoFocus={hasSwitched}
        onChange={(chosen) => {
          setHasSwitched(true);
          navigation.setParams({ tab: chosen });
        }}
      />
    </View>
  );

  return (
    <FullWidth>
      {tab === 'pay' && <ToPayList tabs={tabs} />}
      {tab === 'batches' && <BatchList tabs={tabs} />}
      {tab === 'register' && <Register tabs={tabs} filter={filter} onChange={setFilter} />}
    </FullWidth>
  );
}

const styles = StyleSheet.create({ tabs: { flexDirection: 'row', marginBottom: space.xs } });
