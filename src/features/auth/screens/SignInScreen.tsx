import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  IconDisc,
  LoadingState,
  Notice,
  Screen,
  Text,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { PasswordField, TextField } from '../../../shared/forms';
import type { Instance } from '../../../shared/types/instance';
import type { ScreenProps } from '../../../shared/types/navigation';
import {
  INSTANCE_ICONS,
  shortAddress,
} from '../../../shared/utils/instanceLook';
import { useCurrentSite, useInstance } from '../../../store/instances';
import { useSessionState } from '../../../store/session';
import { EnrolmentCode } from '../components/EnrolmentCode';
import { SignInFailure } from '../components/SignInFailure';
import { useSignIn } from '../api/useSignIn';

export function SignInScreen({
  route,
  navigation,
}: ScreenProps<'SignIn'>): ReactElement | null {
  const instance = useInstance(route.params.instanceId);
  // An address from another device names an instance that this one has not saved.
  useEffect(() => {
    if (!instance) navigation.popTo('Instances');
  }, [instance, navigation]);
  return instance ? <SignIn key={instance.id} instance={instance} /> : null;
}

function SignIn({ instance }: { instance: Instance }): ReactElement {
  const { t } = useTranslation('auth');
  const { form, resuming, resume, needsCode, enrolment, failure, submit } =
    useSignIn(instance);
  const expired = useSessionState(state => state.expired);
  const usedLast = useCurrentSite(site => site.id === instance.id);
  const { control, formState } = form;

  return (
    <Screen title={t('signIn')} width="narrow">
      <Column gap="md" style={styles.form}>
        <Column gap="xs" style={styles.site}>
          <IconDisc icon={INSTANCE_ICONS[instance.kind]} size={64} />
          <Text variant="title" center numberOfLines={3}>
            {instance.name}
          </Text>
          <Text variant="small" tone="soft" center>
            {shortAddress(instance)}
          </Text>
        </Column>
        {resuming ? (
          <LoadingState />
        ) : (
          <>
            {expired && usedLast && !failure && formState.submitCount === 0 && (
              <Notice tone="warn">{t('errors.unauthorized')}</Notice>
            )}
            <TextField
              control={control}
              name="email"
              label={t('email')}
              inputMode="email"
              autoCapitalize="none"
              autoComplete="username"
              enterKeyHint="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField
              control={control}
              name="password"
              label={t('password')}
              enterKeyHint="go"
              onSubmitEditing={submit}
            />
            {enrolment && <Notice>{t('codes.requiredHere')}</Notice>}
            {enrolment && <EnrolmentCode enrolment={enrolment} />}
            {needsCode && (
              <TextField
                control={control}
                name="code"
                label={t('codes.code')}
                hint={t('codes.codeHint')}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus={!enrolment}
                onSubmitEditing={submit}
              />
            )}
            {failure ? (
              <SignInFailure
                failure={failure}
                kind={instance.kind}
                onRetry={resume}
              />
            ) : null}
            <Button
              label={t('signIn')}
              busy={formState.isSubmitting}
              onPress={submit}
            />
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  site: { alignItems: 'center', paddingVertical: space.md },
});
