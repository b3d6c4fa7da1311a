import type { ReactNode } from 'react';

/** Only a browser has the app to offer. */
export function OpenInApp(): ReactNode {
  return null;
}
