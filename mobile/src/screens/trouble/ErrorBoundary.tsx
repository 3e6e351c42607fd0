import { Component, type ReactNode } from 'react';
import { t } from '@/locales';
import { resetAddress } from '@/navigation/addresses';
import { TroubleScreen } from './TroubleScreen';

/** The home lives outside React, so drawing the screens afresh loses nothing. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <TroubleScreen
        title={t('trouble.crashTitle')}
        message={t('trouble.crashMessage')}
        actionLabel={t('trouble.crashAction')}
        onAction={() => {
          resetAddress();
          this.setState({ hasCrashed: false });
        }}
      />
    );
  }
}
