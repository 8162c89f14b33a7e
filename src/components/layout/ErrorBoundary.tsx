import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
