import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPorts } from '../../ports';
import { sizes, spacing } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Whether an ancestor already has the role `main`. */
  isInsideMain?: boolean;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    getPorts().reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View role={this.props.isInsideMain ? undefined : 'main'} style={styles.container}>
        <EmptyState
          icon="construct-outline"
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: sizes.dialog,
    padding: spacing.xl,
  },
});
