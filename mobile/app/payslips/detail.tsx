import { isMonth } from '@expense-approval/core/indicators/periods';
import { useCallback, useState, type ReactNode } from 'react';
import { FormFrame } from '@/components/frames/FormFrame';
import { Redirect } from '@/components/frames/Redirect';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { PayslipLock } from '@/components/payslips/PayslipLock';
import { PayslipSheet } from '@/components/payslips/PayslipSheet';
import { useI18n } from '@/hooks/wording/useI18n';
import { useOnline } from '@/hooks/device/useOnline';
import { useParams } from '@/hooks/navigation/useRouter';
import { useScreenshotBlock } from '@/hooks/payslips/useScreenshotBlock';
import { endVerification, isVerified } from '@/services/payslips/verification';

export default function Payslip(): ReactNode {
  const { period } = useParams<'PayslipDetail'>();
  const { t, formatMonth } = useI18n();
  const online = useOnline();
  // For the whole screen: the sheet goes as the app leaves, and the switcher may picture the frame before.
  useScreenshotBlock();
  const [lockedAgain, setLockedAgain] = useState(false);
  const [open, setOpen] = useState(isVerified);
  const lock = useCallback(() => {
    endVerification();
    setOpen(false);
    setLockedAgain(true);
  }, []);

  if (!isMonth(period)) return <Redirect to={{ screen: 'PayslipList' }} />;
  // While offline no sheet is mounted to see the app go to the background.
  if (open && !online) setOpen(false);

  return (
    <FormFrame title={formatMonth(period)} parent={{ screen: 'PayslipList' }}>
      {!online && (
        <EmptyState
          icon="cloud-off-outline"
          title={t('payslips.offline')}
          message={t('payslips.offlineHint')}
        />
      )}
      {online && open && <PayslipSheet key={period} period={period} onLock={lock} />}
      {online && !open && <PayslipLock prompt={!lockedAgain} onVerified={() => setOpen(true)} />}
    </FormFrame>
  );
}
