import { useState, type ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { ErrorBanner } from '@/components/kit/feedback/ErrorBanner';
import { useI18n } from '@/hooks/wording/useI18n';
import { useSignOut } from '@/hooks/account/useSignOut';
import { unsentDraftCount } from '@/services/drafts';

export function SignOutButton(): ReactNode {
  const { t } = useI18n();
  const signOut = useSignOut();
  const [unsent, setUnsent] = useState(0);

  function askOrSignOut(): void {
    const count = unsentDraftCount();
    if (count > 0) setUnsent(count);
    else signOut.mutate();
  }

  return (
    <>
      <ErrorBanner error={signOut.error} />
      <Button
        variant="destructive"
        icon="logout"
        label={t('profile.signOut')}
        busy={signOut.isPending}
        onPress={askOrSignOut}
      />
      <ConfirmDialog
        destructive
        visible={unsent > 0}
        title={t('profile.unsentTitle')}
        message={t('profile.unsent', { count: unsent })}
        confirmLabel={t('profile.signOutAnyway')}
        onCancel={() => setUnsent(0)}
        onConfirm={() => {
          setUnsent(0);
          signOut.mutate();
        }}
      />
    </>
  );
}
