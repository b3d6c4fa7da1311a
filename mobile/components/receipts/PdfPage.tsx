import { useState, type ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import { useI18n } from '@/hooks/wording/useI18n';
import type { FileSource } from './shown-file';
import { ViewerMessage } from './ViewerMessage';

/** iOS draws a PDF in a web view. Android and browsers have twins of this file. */
export function PdfPage({ source }: { source: FileSource }): ReactNode {
  const { t } = useI18n();
  const [failed, setFailed] = useState(false);
  if (failed) {
    return (
      <ViewerMessage
        icon="file-pdf-box"
        message={t('receipts.files.failed')}
        action={{ label: t('common.retry'), onPress: () => setFailed(false) }}
      />
    );
  }
  return (
    <WebView
      incognito
      startInLoadingState
      aria-label={t('receipts.files.pdf')}
      source={source}
      javaScriptEnabled={false}
      // Whatever is off this list is handed to another app, so links are stopped below instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ navigationType }) => navigationType !== 'click'}
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
    />
  );
}
