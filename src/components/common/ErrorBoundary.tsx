import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../i18n';
import { colors, spacing } from '../../theme';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.page}>
        <Card>
          <EmptyState
            icon="pine-tree"
            title={i18n.t('common.crash.title')}
            message={i18n.t('common.crash.message')}
            action={{
              label: i18n.t('common.retry'),
              onPress: () => this.setState({ hasCrashed: false }),
            }}
          />
        </Card>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
});
