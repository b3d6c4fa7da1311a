import { requestTypes } from '@expense-approval/core/contracts/vocabulary';
import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Inbox } from '@/components/approvals/Inbox';
import { IsSidePane } from '@/components/frames/Screen';
import { colors, sizes } from '@/constants/theme';
import { InboxFilterProvider } from '@/contexts/inbox';
import { useMe } from '@/hooks/account/useMe';
import { useIsDesk } from '@/hooks/device/useIsDesk';
import { useI18n } from '@/hooks/wording/useI18n';
import type { ScreenParams } from '@/services/links';
import { QueueKeys } from './QueueKeys';
import { SideNavigation } from './SideNavigation';

/** The screen in view, or for the tabs, the tab. */
function currentScreen({ routes, index }: NavigationState): string {
  const top = routes[index];
  return (top?.name === 'Tabs' ? getFocusedRouteNameFromRoute(top) : top?.name) ?? 'Home';
}

/**
 * Stands around the stack. At a desk it adds the side navigation and an approver's queue. The screens keep their
 * place in the tree at every width, so resizing the window loses nothing that was typed.
 */
export function DeskLayout({ state, children }: { state: NavigationState; children: ReactNode }): ReactNode {
  const { t } = useI18n();
  const isDesk = useIsDesk();
  const isNarrow = useWindowDimensions().width < sizes.roomyDesk;
  const isApprover = useMe().data?.isApprover;
  const current = currentScreen(state);
  const open =
    isDesk && current === 'ApprovalDetail'
      ? (state.routes[state.index]?.params as ScreenParams['ApprovalDetail'])
      : undefined;
  // Until it is known, the queue keeps its room, since nearly everyone who opens an approval has one.
  const hasQueue = isDesk && (current === 'Approvals' || (open && isApprover !== false));

  return (
    <InboxFilterProvider
      initial={
        open && { type: requestTypes.find((type) => type === open.only) ?? null, search: open.q ?? null }
      }
    >
      <View style={styles.row}>
        {isDesk && <SideNavigation current={current} isNarrow={isNarrow} />}
        {hasQueue && (
          <View
            role="region"
            aria-label={t('desk.queue')}
            style={[styles.queue, { width: isNarrow ? 304 : 380 }]}
          >
            <IsSidePane value>
              <Inbox openId={open?.id} />
            </IsSidePane>
            <QueueKeys />
          </View>
        )}
        <View style={styles.screens}>{children}</View>
      </View>
    </InboxFilterProvider>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  queue: { backgroundColor: colors.canvas, borderRightWidth: 1, borderColor: colors.border },
  screens: { flex: 1 },
});
