import type { AnyRequest } from '@expense-approval/core/contracts/requests';
import { requestFacts } from '@expense-approval/core/wording/facts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/kit/cards/Row';
import { Text } from '@/components/kit/text/Text';
import { Thumbnails } from '@/components/receipts/Thumbnails';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOrganisationWords } from '@/hooks/wording/useOrganisationWords';
import { useFieldWords } from './field-words';
import { Part, Section } from './Section';

/** Every field but a claim's lines. One that is empty is left out. */
export function Facts({ request }: { request: AnyRequest }): ReactNode {
  const { t } = useI18n();
  const words = useFieldWords(request);

  const shown = requestFacts(useOrganisationWords(), request);
  const { type } = request;
  const [proseLabel, prose] =
    type === 'expense'
      ? []
      : type === 'trip'
        ? [words.label('purpose'), request.purpose]
        : [words.label('reason'), request.reason];
  if (!prose && shown.length === 0) return null;

  return (
    <Section title={t('requests.detail.details')}>
      {prose ? (
        <View>
          <Text variant="small" color="secondary">
            {proseLabel}
          </Text>
          <Text selectable>{prose}</Text>
        </View>
      ) : null}
      {shown.length > 0 && (
        <Part isFirst={!prose}>
          {shown.map(([label, value]) => (
            <Row key={label} label={label} value={value} />
          ))}
        </Part>
      )}
      {type === 'leave' && request.files.length > 0 && (
        <Part>
          <Text variant="small" color="secondary">
            {words.label('attachmentId')}
          </Text>
          <Thumbnails files={request.files} />
        </Part>
      )}
    </Section>
  );
}
