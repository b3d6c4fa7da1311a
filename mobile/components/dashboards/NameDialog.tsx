import { fieldErrorsOf } from '@expense-approval/core/contracts/problem';
import { useState, type ReactNode } from 'react';
import type { ZodString } from 'zod';
import { TextField } from '@/components/fields/TextField';
import { ConfirmDialog } from '@/components/kit/overlays/Dialog';
import { useI18n } from '@/hooks/wording/useI18n';

interface Props {
  title: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  initial?: string;
  schema: ZodString;
  save(name: string): Promise<unknown>;
  onClose(): void;
}

/** Stays open, with what was typed, until the name is saved. */
export function NameDialog({
  label,
  hint,
  initial = '',
  schema,
  save,
  onClose,
  ...dialog
}: Props): ReactNode {
  const { describeError, describeFault } = useI18n();
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  function confirm(): void {
    const name = schema.safeParse(text);
    if (!name.success) return setError(describeFault(fieldErrorsOf(name.error)[0] ?? { code: 'invalid' }));
    if (busy) return;
    setBusy(true);
    save(name.data).then(onClose, (failure: unknown) => {
      setError(describeError(failure));
      setBusy(false);
    });
  }

  return (
    <ConfirmDialog visible {...dialog} busy={busy} onConfirm={confirm} onCancel={onClose}>
      <TextField
        autoFocus
        {...{ label, hint, error }}
        value={text}
        enterKeyHint="done"
        onSubmitEditing={confirm}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </ConfirmDialog>
  );
}
