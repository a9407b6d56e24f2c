import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { hasCode } from '../api/errors';
import { useErrorWords } from '../api/words';
import { palette, space } from '../constants/theme';
import type { Tone } from '../constants/theme';
import type { IconName } from '../platform/Icon';
import { Button } from './Button';
import { useLeave } from './dock';
import { IconDisc } from './IconRow';
import type { Action } from './SectionLabel';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={72} />
      <View style={styles.words}>
        <Text variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text tone="soft" center>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label={t('loading')}
        color={palette.glow}
        size="large"
      />
    </View>
  );
}

interface ErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

function GoneState(): ReactElement {
  const { t } = useTranslation();
  const leave = useLeave();
  return (
    <EmptyState
      icon="file-remove-outline"
      tone="soft"
      title={t('gone.title')}
      message={t('gone.message')}
      action={{ label: t('gone.leave'), onPress: leave }}
    />
  );
}

export function ErrorState({ error, onRetry }: ErrorProps): ReactElement {
  const { t } = useTranslation();
  const errorWords = useErrorWords();
  if (hasCode(error, 'not_found')) return <GoneState />;
  return (
    <EmptyState
      icon="cloud-alert"
      tone="warn"
      title={t('notLoaded')}
      message={errorWords(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** What has been loaded stays on screen when a later fetch fails, unless it has been deleted. */
export function Loaded<Data>({
  query,
  children,
}: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined && !hasCode(query.error, 'not_found'))
    return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  words: { gap: space.xs, width: '100%', maxWidth: 380 },
});
