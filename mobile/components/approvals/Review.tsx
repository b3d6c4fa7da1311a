import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { requestPaths, type RequestType } from '@expense-approval/core/contracts/vocabulary';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DetailFrame } from '@/components/frames/DetailFrame';
import { readableData } from '@/components/frames/QueryPlaceholder';
import { RequestBody } from '@/components/requests/detail/RequestBody';
import { WithReceipts } from '@/components/requests/detail/WithReceipts';
import { useRouter } from '@/hooks/navigation/useRouter';
import { inboxLink, type ScreenParams } from '@/services/links';
import { useQueue } from '@/hooks/approvals/useApprovals';
import { useI18n } from '@/hooks/wording/useI18n';
import { useRequest } from '@/hooks/requests/useRequests';
import { DecisionBar } from './DecisionBar';

interface Props {
  type: RequestType;
  id: string;
  /** What the inbox was narrowed to. */
  only: RequestType | null;
  search?: string;
}

/** One request before its approver. Key it by the request's id: what was seen and typed belongs to that one. */
export function Review({ type, id, only, search }: Props): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const navigation = useNavigation<NavigationProp<ScreenParams, 'ApprovalDetail'>>();
  const query = useRequest(type, id);
  const { next, removeFromInbox } = useQueue(id, only, search);
  const [seenVersion, setSeenVersion] = useState<number>();
  const [wasAsked, setWasAsked] = useState(false);
  const isAsked = Boolean(query.data?.allowed.includes('approve'));
  if (isAsked && !wasAsked) setWasAsked(true);
  // A settled copy that is replaced as the screen opens has not been read.
  if (seenVersion === undefined && query.data && (isAsked || !query.isFetching))
    setSeenVersion(query.data.version);

  function moveOn(): void {
    removeFromInbox();
    // The same screen takes the next request, so that no transition stands between the two.
    if (next) navigation.setParams({ kind: requestPaths[next.type], id: next.id });
    else router.popTo(inboxLink);
  }

  return (
    <WithReceipts request={readableData(query)}>
      <DetailFrame<AnyRequest>
        takesFocus
        title={t(`requests.${type}.one`)}
        parent={inboxLink}
        query={query}
        actions={(request) =>
          wasAsked &&
          seenVersion !== undefined && (
            <DecisionBar
              request={request}
              seenVersion={seenVersion}
              onSeen={() => setSeenVersion(request.version)}
              hasNext={next !== undefined}
              onFinished={moveOn}
            />
          )
        }
      >
        {(request) => <RequestBody request={request} />}
      </DetailFrame>
    </WithReceipts>
  );
}
