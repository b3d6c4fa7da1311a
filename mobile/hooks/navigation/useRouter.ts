import {
  CommonActions,
  StackActions,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { useMemo } from 'react';
import type { Link, ScreenName, ScreenParams } from '@/services/links';

interface Router {
  push(link: Link): void;
  /** As `push`, unless that screen is the one in view: so it can switch tabs, and a double tap opens one. */
  navigate(link: Link): void;
  replace(link: Link): void;
  /** Goes back to that screen, or replaces this one with it if it is not behind this one. */
  popTo(link: Link): void;
}

/** The stack's moves, for a `Link`. */
export function useRouter(): Router {
  const { dispatch } = useNavigation();
  return useMemo(
    () => ({
      push: ({ screen, params }) => dispatch(StackActions.push(screen, params)),
      navigate: ({ screen, params }) => dispatch(CommonActions.navigate(screen, params)),
      replace: ({ screen, params }) => dispatch(StackActions.replace(screen, params)),
      popTo: ({ screen, params }) => dispatch(StackActions.popTo(screen, params)),
    }),
    [dispatch],
  );
}

/** The parameters of the screen that the caller is on. */
export function useParams<Name extends ScreenName>(): NonNullable<ScreenParams[Name]> {
  // An address with no query gives none at all.
  return (useRoute<RouteProp<ScreenParams, Name>>().params ?? {}) as NonNullable<ScreenParams[Name]>;
}
