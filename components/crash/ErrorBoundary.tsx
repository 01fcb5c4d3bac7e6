import { Component, type ContextType, type ReactNode } from 'react';

import { AdaptersContext } from '@/contexts/AdaptersContext';

import { CrashView } from './CrashView';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Reports a render error and offers to mount its children afresh. React requires a class. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  static override contextType = AdaptersContext;

  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    const adapters = this.context as ContextType<typeof AdaptersContext>;
    adapters?.crashReporter.recordError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashView onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
