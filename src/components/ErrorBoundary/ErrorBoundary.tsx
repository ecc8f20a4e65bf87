import { Component, type PropsWithChildren } from 'react';
import { Button } from '../Button/Button';
import { MessagePage } from '../MessagePage/MessagePage';
import { StatusMessage } from '../StatusMessage/StatusMessage';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that failed to render, and mounts them anew on request. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <MessagePage
        actions={
          <Button
            label="Start again"
            onPress={() => this.setState({ hasError: false })}
          />
        }>
        <StatusMessage
          icon="triangle-exclamation"
          tone="warning"
          title="Something went wrong"
          message="Kinworth could not show this screen. Everything that you saved is still on this phone."
        />
      </MessagePage>
    );
  }
}
