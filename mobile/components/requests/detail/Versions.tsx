import type { AnyRequest, VersionLink } from '@expense-approval/core/contracts/requests';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/kit/buttons/Button';
import { Banner } from '@/components/kit/feedback/Banner';
import { Text } from '@/components/kit/text/Text';
import { useEmployee } from '@/hooks/account/useMe';
import { useRouter } from '@/hooks/navigation/useRouter';
import { useI18n } from '@/hooks/wording/useI18n';
import { requestLink, reviewLink } from '@/services/links';
import { OneChange } from './Changes';
import { Section } from './Section';

function OpenVersion({ request, version }: { request: AnyRequest; version: VersionLink }): ReactNode {
  const { t } = useI18n();
  const router = useRouter();
  const linkTo = useEmployee().id === request.employeeId ? requestLink : reviewLink;
  if (!version.canOpen) return null;
  return (
    <Button
      variant="text"
      icon="link-variant"
      style={styles.link}
      label={t('replacement.open', { number: version.number })}
      onPress={() => router.push(linkTo({ type: request.type, id: version.id }))}
    />
  );
}

/** On an approved request: the change that is waiting, or that has taken its place. */
export function LaterVersion({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const { changedBy, replacedById } = request;
  if (!changedBy) return null;
  return (
    <Banner
      tone="info"
      title={t(`replacement.${replacedById ? 'replacedBy' : 'pending'}`, { number: changedBy.number })}
    >
      <OpenVersion request={request} version={changedBy} />
    </Banner>
  );
}

/** On a change: old beside new. */
export function EarlierVersion({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const { replaces } = request;
  if (!replaces) return null;
  return (
    <Section title={t('replacement.differences', { number: replaces.number })}>
      {replaces.changes.length === 0 && <Text variant="small">{t('replacement.noDifferences')}</Text>}
      {replaces.changes.map((change, position) => (
        <OneChange key={position} request={request} change={change} />
      ))}
      <OpenVersion request={request} version={replaces} />
    </Section>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
