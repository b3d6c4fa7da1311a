import { useI18n } from '@/hooks/wording/useI18n';
import type * as ios from './PdfPage';
import { ViewerMessage } from './ViewerMessage';

/** In a tab of its own, since phone browsers draw no PDF inside a page. */
export const PdfPage: typeof ios.PdfPage = ({ source }) => {
  const { t } = useI18n();
  return (
    <ViewerMessage
      icon="file-pdf-box"
      action={{
        label: t('receipts.files.openPdf'),
        onPress: () => window.open(source.uri, '_blank', 'noopener'),
      }}
    />
  );
};
