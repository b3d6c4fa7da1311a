import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/fields/TextField';
import { Button } from '@/components/kit/buttons/Button';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useI18n } from '@/hooks/wording/useI18n';
import { saveServerAddress, serverAddress } from '@/services/server-address';

/** Takes a host alone, or the address of the web app, as well as the server's own. */
function readAddress(typed: string): string | null {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([\w.-]+(?::\d{1,5})?)(?:\/(?:app(?:\/.*)?)?)?$/i.exec(typed.trim()) ?? [];
  return host ? `${scheme}${host}`.toLowerCase() : null;
}

/** Opens by itself in a build that names no server. */
export function ServerSetting(): ReactNode {
  const { t } = useI18n();
  const [saved, setSaved] = useState(serverAddress);
  const [typed, setTyped] = useState(saved === '' ? '' : null);
  const [error, setError] = useState<string>();

  async function save(): Promise<void> {
    const address = readAddress(typed ?? '');
    if (address === null && typed?.trim()) return setError(t('signIn.server.invalid'));
    await saveServerAddress(address);
    setSaved(serverAddress());
    close();
  }

  function close(): void {
    setTyped(null);
    setError(undefined);
  }

  return (
    <>
      <Button
        variant="text"
        icon="server-outline"
        label={saved.replace(/^https:\/\//, '') || t('signIn.server.title')}
        accessibilityLabel={`${t('signIn.server.title')} ${saved}`}
        onPress={() => setTyped(saved)}
      />
      <ConfirmDialog
        visible={typed !== null}
        title={t('signIn.server.title')}
        message={t('signIn.server.hint')}
        confirmLabel={t('common.save')}
        onConfirm={save}
        onCancel={close}
      >
        <TextField
          label={t('signIn.server.address')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed ?? ''}
          error={error}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={save}
        />
      </ConfirmDialog>
    </>
  );
}
