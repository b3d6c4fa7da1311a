import type { RequestType } from '@expense-approval/core/contracts/vocabulary';
import { type Route, missingRole } from '@expense-approval/core/rules/approval/route';
import { dequal } from 'dequal/lite';
import { type ReactNode, memo } from 'react';
import { Banner } from '@/components/kit/feedback/Banner';
import { Card } from '@/components/kit/cards/Card';
import { RouteSteps } from '@/components/requests/RouteSteps';
import { useI18n } from '@/hooks/wording/useI18n';
import { FormSection } from './layout';

/** Who will be asked to approve, as the request stands now. The route is planned anew at each keystroke, and seldom differs. */
export const PlannedRoute = memo(function PlannedRoute({
  type,
  route,
}: {
  type: RequestType;
  route: Route;
}): ReactNode {
  const { t } = useI18n();
  const unfilled = missingRole(route);
  return (
    <FormSection title={t('route.title')}>
      {unfilled ? (
        <Banner
          tone="error"
          message={t('problems.noApproverFor', { role: t(`vocabulary.approverRole.${unfilled}`) })}
        />
      ) : (
        <Card>
          <RouteSteps type={type} steps={route.steps} skipped={route.skipped} />
        </Card>
      )}
    </FormSection>
  );
}, dequal);
