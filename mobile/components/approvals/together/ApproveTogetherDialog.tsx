import type { InboxItem } from '@expense-approval/core/contracts/requests';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { notificationAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { ConfirmDialog, Dialog } from '@/components/kit/overlays/Dialog';
import { Text } from '@/components/kit/text/Text';
import { removeFromPending } from '@/hooks/approvals/useApprovals';
import { useOnline } from '@/hooks/device/useOnline';
import { useI18n } from '@/hooks/wording/useI18n';
import { approveTogether } from '@/services/approve-together';
import { refreshAfterChange } from '@/services/queries';
import { isNotFound } from '@/services/request-cache';
import { showToast } from '@/services/toast';
import { SelectionTotals } from './SelectionTotals';

interface Props {
  items: InboxItem[];
  onCancel(): void;
  onDone(): void;
}

/** Asks with the count and total, shows how far it has got, and then names any request that was not approved. */
export function ApproveTogetherDialog({ items, onCancel, onDone }: Props): ReactNode {
  const { t, describeError } = useI18n();
  const client = useQueryClient();
  const online = useOnline();
  const count = items.length;
  const [done, setDone] = useState(0);
  const {
    mutate,
    isIdle,
    data: left = [],
  } = useMutation({
    mutationFn: () => approveTogether(client, items, () => setDone((before) => before + 1)),
    onSuccess(unapproved) {
      const approved = items.filter((item) => !unapproved.some((other) => other.item === item));
      removeFromPending(
        client,
        approved.map(({ id }) => id),
      );
      void refreshAfterChange(client);
      if (unapproved.length > 0) return;
      void notificationAsync();
      showToast(t('together.approved', { count }));
      onDone();
    },
  });

  if (isIdle) {
    return (
      <ConfirmDialog
        visible
        title={t('together.title', { count })}
        confirmLabel={t('vocabulary.action.approve')}
        disabled={!online}
        onConfirm={() => mutate()}
        onCancel={onCancel}
      >
        <SelectionTotals items={items} />
      </ConfirmDialog>
    );
  }
  if (left.length === 0) {
    // It cannot be closed, since it may yet have requests to name.
    return (
      <Dialog visible title={t('together.progress', { done, count })} onCancel={() => undefined}>
        <SelectionTotals items={items} />
      </Dialog>
    );
  }
  return (
    <Dialog
      visible
      title={t('together.partly', { done: count - left.length, count })}
      message={t('together.notApproved')}
      onCancel={onDone}
    >
      {left.map(({ item, error }) => (
        <View key={item.id}>
          <Text variant="label">{`${item.number} · ${item.applicant.name}`}</Text>
          <Text variant="small" color="muted">
            {isNotFound(error) ? t('approvals.noLongerYours') : describeError(error)}
          </Text>
        </View>
      ))}
      <Button label={t('common.close')} onPress={onDone} />
    </Dialog>
  );
}
