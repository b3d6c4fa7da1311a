import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { ButtonRow } from '@/components/kit/buttons/ButtonRow';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';
import { formLink } from '@/services/links';
import { CancelButton } from './CancelButton';

/** For an approved trip or leave. Few need them, so they stand under its details and not in the action bar. */
export function ChangeOrCancel({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const [canChange, canCancel] = [request.allowed.includes('change'), request.allowed.includes('cancel')];
  if (request.type === 'expense' || !(canChange || canCancel)) return null;
  const { type, id } = request;
  return (
    <ButtonRow>
      {canCancel && <CancelButton request={request} />}
      {canChange && (
        <Button
          variant="secondary"
          label={t(`replacement.change.${type}`)}
          onPress={() => router.push(formLink(type, { changeOf: id }))}
        />
      )}
    </ButtonRow>
  );
}
