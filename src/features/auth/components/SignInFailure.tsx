import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasCode, useErrorWords } from '../../../shared/api';
import { Column, Notice, Text } from '../../../shared/components';
import type { InstanceKind } from '../../../shared/types/instance';

interface Props {
  failure: unknown;
  kind: InstanceKind;
  onRetry?: () => void;
}

export function SignInFailure({ failure, kind, onRetry }: Props): ReactElement {
  const { t } = useTranslation('auth');
  const errorWords = useErrorWords();
  const action = onRetry && { label: t('retry'), onPress: onRetry };

  if (failure instanceof ApiError && failure.status === 0) {
    return (
      <Column>
        <Notice tone="warn" icon="lan-disconnect" action={action}>
          {t(
            kind === 'onprem'
              ? 'errors.unreachable_onprem'
              : 'errors.unreachable',
          )}
        </Notice>
        {/* A refused certificate looks the same to an app as no network. */}
        <Text variant="small" tone="faint">
          {t('certificateHint')}
        </Text>
      </Column>
    );
  }
  return (
    <Notice
      tone={hasCode(failure, 'unauthorized') ? 'warn' : 'danger'}
      action={action}
    >
      {/* Every backend has the routes of sign-in, so the address is wrong. */}
      {hasCode(failure, 'not_found')
        ? t('errors.unexpected_answer')
        : errorWords(failure)}
    </Notice>
  );
}
