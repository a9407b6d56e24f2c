import { Component } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState, Text } from '../shared/components';
import { palette, space } from '../shared/constants/theme';

interface State {
  error: Error | null;
}

/** The session lives outside React, so Try again returns to the map still signed in. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <CrashScreen
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}

function CrashScreen({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="alert-octagon-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: onRetry }}
      />
      <Text selectable center variant="caption" tone="faint" numberOfLines={4}>
        {error.message}
      </Text>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: space.md, backgroundColor: palette.ground },
});
