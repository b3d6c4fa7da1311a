import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/components/kit/buttons/Button';
import { EmptyState } from '@/components/kit/feedback/EmptyState';
import { deviceLanguage } from '@/contexts/language';
import { translatorFor } from '@/i18n/translate';
import { reloadIfOutdated } from '@/services/page';

/** Stands outside every provider, since one of them may be what failed. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    // A part of the old release may be what could not be loaded.
    reloadIfOutdated();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const t = translatorFor(deviceLanguage());
    return (
      <EmptyState icon="alert-circle-outline" title={t('home.crashed')} message={t('home.crashedHint')}>
        <Button label={t('common.retry')} onPress={() => this.setState({ crashed: false })} />
      </EmptyState>
    );
  }
}
