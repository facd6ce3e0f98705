import i18next from 'i18next';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { StateMessage } from './StateMessage';

interface ErrorBoundaryProps {
  /** Discards cached reads. Offered once a retry has failed. */
  onReset: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  hasRetried: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false, hasRetried: false };

  static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
    return { hasError: true };
  }

  private retryRender = (): void => {
    const { hasRetried } = this.state;
    if (hasRetried) {
      this.props.onReset();
    }
    this.setState({ hasError: false, hasRetried: !hasRetried });
  };

  render(): ReactNode {
    const { hasError, hasRetried } = this.state;
    if (!hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.screen}>
        <StateMessage
          title={i18next.t('crash.title')}
          message={i18next.t(
            hasRetried ? 'crash.resetMessage' : 'crash.retryMessage',
          )}
          action={{
            label: i18next.t(hasRetried ? 'crash.reset' : 'actions.retry'),
            onPress: this.retryRender,
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.background },
});
