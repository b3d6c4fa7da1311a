import { type RouteWords, routeWords } from '@expense-approval/core/wording/route';
import { useOrganisationWords } from './useOrganisationWords';

export function useRouteWords(): RouteWords {
  return routeWords(useOrganisationWords());
}
