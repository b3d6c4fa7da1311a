import type { ReactNode } from 'react';
import { Tabs } from '@/components/kit/inputs/Tabs';
import type { InboxTab } from '@/hooks/approvals/useApprovals';
import { useI18n } from '@/hooks/wording/useI18n';

const tabs = ['pending', 'done'] as const;

export function InboxTabs(props: { value: InboxTab; onChange(tab: InboxTab): void }): ReactNode {
  const { t } = useI18n();
  return <Tabs options={tabs.map((value) => ({ value, label: t(`approvals.tabs.${value}`) }))} {...props} />;
}
