/** What only a browser's page needs. The stores keep a phone's app up to date, and it has one window. */
import type { Language } from '@expense-approval/core/contracts/vocabulary';

export function describePage(_language: Language, _title: string): void {}

export function keepPageCurrent(): void {}

export function reloadIfOutdated(): void {}
