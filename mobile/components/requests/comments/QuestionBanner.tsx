import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { latestExchange } from '@expense-approval/core/rules/approval/comments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Banner } from '@/components/kit/feedback/Banner';
import { useI18n } from '@/hooks/wording/useI18n';
import { Quote } from '../Quote';

interface Props {
  request: AnyRequest;
  isOwn: boolean;
  onReply(): void;
}

/** The latest question, to whoever has to answer it, waits for the answer, or has not decided since it came. */
export function QuestionBanner({ request, isOwn, onReply }: Props): ReactNode {
  const { t } = useI18n();
  const { question, applicant } = request;
  const { asked, answers } = latestExchange(request);
  if (!question || !asked || (isOwn && question === 'answered')) return null;
  const askedBy = t('comments.askedBy', { name: asked.actorName ?? '' });

  if (isOwn) {
    return (
      <Banner tone="info" icon="comment-text-outline" title={askedBy} message={asked.comment ?? ''}>
        <Button variant="secondary" label={t('comments.reply')} style={styles.reply} onPress={onReply} />
      </Banner>
    );
  }
  return (
    <Banner
      tone="info"
      icon="comment-text-outline"
      title={t(question === 'open' ? 'comments.awaiting' : 'comments.answeredBy', { name: applicant.name })}
      message={answers.map(({ comment }) => comment).join('\n')}
    >
      <Quote onTint label={askedBy}>
        {asked.comment ?? ''}
      </Quote>
    </Banner>
  );
}

const styles = StyleSheet.create({ reply: { alignSelf: 'flex-start', minWidth: 88 } });
