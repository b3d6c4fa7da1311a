import type { Notification } from '@expense-approval/core/contracts/account';

/** What a push vendor's adapter would implement. */
export interface PushChannel {
  /** Tells the server where to reach this device, and answers its token. */
  register(): Promise<string>;
  /** Answers the function that unsubscribes. */
  onMessage(handler: (message: Notification) => void): () => void;
  unregister(): Promise<void>;
}
