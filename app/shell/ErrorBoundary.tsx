import { Component, type ReactNode } from 'react';

import { CrashScreen } from './FailureScreens';

/** Resetting remounts the children, so navigation starts again at the Plans tab. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
