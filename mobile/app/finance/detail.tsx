import { registerTypes, type RegisterType } from '@expense-approval/core/contracts/finance';
import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { requestPaths } from '@expense-approval/core/contracts/vocabulary';
import type { ReactNode } from 'react';
import { DetailFrame } from '@/components/frames/DetailFrame';
import { readableData } from '@/components/frames/QueryPlaceholder';
import { Redirect } from '@/components/frames/Redirect';
import { Button } from '@/components/kit/buttons/Button';
import { ReasonedAction } from '@/components/requests/detail/actions/ReasonedAction';
import { RequestBody } from '@/components/requests/detail/RequestBody';
import { WithReceipts } from '@/components/requests/detail/WithReceipts';
import { useParams, useRouter } from '@/hooks/navigation/useRouter';
import { useRequest } from '@/hooks/requests/useRequests';
import { useI18n } from '@/hooks/wording/useI18n';
import { financeLink, reviewLink } from '@/services/links';

function RegisteredRequest({ type, id }: { type: RegisterType; id: string }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const query = useRequest(type, id);

  function actionsFor(request: AnyRequest): ReactNode {
    if (request.allowed.includes('approve'))
      return <Button label={t('finance.review')} onPress={() => router.push(reviewLink(request))} />;
    if (!request.allowed.includes('void')) return null;
    const names = { number: request.number ?? '', name: request.applicant.name };
    return (
      <ReasonedAction
        request={request}
        action="void"
        words={{
          button: t('finance.void.action'),
          title: t('finance.void.title', names),
          message: t('finance.void.message', names),
          reason: t('finance.void.reason'),
          confirm: t('finance.void.confirm'),
          done: t('finance.void.done', names),
        }}
      />
    );
  }

  return (
    <WithReceipts request={readableData(query)}>
      <DetailFrame<AnyRequest>
        title={t(`requests.${type}.one`)}
        parent={financeLink('register')}
        query={query}
        actions={actionsFor}
      >
        {(request) => <RequestBody request={request} />}
      </DetailFrame>
    </WithReceipts>
  );
}

export default function FinanceDetailScreen(): ReactNode {
  const { kind, id } = useParams<'FinanceDetail'>();
  const type = registerTypes.find((known) => requestPaths[known] === kind);
  return type ? (
    <RegisteredRequest key={id} type={type} id={id} />
  ) : (
    <Redirect to={financeLink('register')} />
  );
}
