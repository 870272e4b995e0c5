import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';
import { reportCrash } from '../../services/crashReports';
import { EmptyState } from './States';

export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const action = { label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.errorTitle.failed')}
        message={t('common.crashed')}
        action={action}
      />
    );
  }
}
