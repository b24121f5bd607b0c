import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { ErrorState } from '@/components/shared/ErrorState';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { t } from '@/i18n';

/** Confines a rendering error, or a failure to load on-demand code, to one screen. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { error: unknown }> {
  state = { error: null };

  static getDerivedStateFromError(error: unknown) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    // React caches a failed lazy import, so only a reload retries it.
    return (
      <ScreenScaffold title={t('common.appName')}>
        <ErrorState error={this.state.error} onRetry={() => reloadAppAsync()} />
      </ScreenScaffold>
    );
  }
}
