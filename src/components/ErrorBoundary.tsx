import { Component, type ReactElement, type ReactNode } from 'react';
import { useWording } from '../hooks/useWording';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { Screen, ScreenBody } from './ui/Screen';

export function Trouble({
  cause,
  onRetry,
}: {
  cause: 'crashed' | 'unreadable';
  onRetry: () => unknown;
}): ReactElement {
  const t = useWording();
  return (
    <Screen title="Cranklight">
      <ScreenBody>
        <EmptyState icon="wrench" title={t.trouble.title} hint={t.trouble[cause]}>
          <Button label={t.common.retry} onPress={onRetry} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}

export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Trouble cause="crashed" onRetry={() => this.setState({ crashed: false })} />;
  }
}
