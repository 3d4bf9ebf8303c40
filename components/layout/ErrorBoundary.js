import { Component } from 'react';

import { EmptyState } from '../ui';

/** Reports a render error to `onError`, and offers to mount its children again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="FirstPick hit a problem. Your account and messages are safe."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
