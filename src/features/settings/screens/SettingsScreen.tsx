import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../../domain/user';
import {
  Badge,
  Button,
  Column,
  Confirmation,
  IconDisc,
  IconRow,
  Row,
  Screen,
  SectionLabel,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { LanguageSegments } from '../../../shared/components/LanguageChoice';
import {
  useCan,
  useSession,
  useSettings,
  useSiteName,
} from '../../../shared/hooks';
import { buildConfig } from '../../../shared/platform/buildConfig';
import type { ScreenProps } from '../../../shared/types/navigation';
import { leaveInstance, signOut } from '../../../store/session';
import { NotificationPreferences } from '../../alerts';
import { useOwnUser } from '../../auth';
import { DeskPreferences } from '../../emergency';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const session = useSession();
  const user = useOwnUser();
  const settings = useSettings();
  const administers = useCan('administer');
  const [signingOut, setSigningOut] = useState(false);

  return (
    <Screen title={t('title')} subtitle={useSiteName()} width="narrow">
      <StatusCard>
        <Row gap={12}>
          <IconDisc icon="account-outline" size={48} />
          <View style={styles.fill}>
            <TitleRow title={displayName(user)}>
              <Badge tone="glow" label={t(`role.${user.role}`)} />
            </TitleRow>
            {user.name ? (
              <Text variant="small" tone="soft">
                {user.email}
              </Text>
            ) : null}
          </View>
        </Row>
      </StatusCard>

      <Column gap="xs">
        <IconRow
          icon="swap-horizontal"
          title={t('switchInstance')}
          detail={t('nowAt', { name: session.instance.name })}
          onPress={leaveInstance}
        />
        <IconRow
          icon="form-textbox-password"
          title={t('auth:changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <IconRow
          icon="two-factor-authentication"
          title={t('auth:codes.title')}
          detail={t(user.hasOneTimeCodes ? 'on' : 'off')}
          onPress={() => navigation.navigate('OneTimeCodes')}
        />
      </Column>

      {administers && (
        <Column gap="xs">
          <SectionLabel>{t('administration')}</SectionLabel>
          <IconRow
            icon="office-building-cog-outline"
            title={t('site.title')}
            detail={
              settings &&
              t('site.summary', {
                zone: settings.timezone,
                count: settings.retentionDays,
              })
            }
            onPress={() => navigation.navigate('SiteSettings')}
          />
          <IconRow
            icon="account-group-outline"
            title={t('users.title')}
            detail={t('users.summary')}
            onPress={() => navigation.navigate('Users')}
          />
          <IconRow
            icon="email-fast-outline"
            title={t('recipients')}
            detail={t('recipientsSummary')}
            onPress={() => navigation.navigate('Recipients')}
          />
          <IconRow
            icon="key-variant"
            title={t('integrations:keys.title')}
            detail={t('integrations:keys.summary')}
            onPress={() => navigation.navigate('ApiKeys')}
          />
          <IconRow
            icon="webhook"
            title={t('integrations:webhooks.title')}
            detail={t('integrations:webhooks.summary')}
            onPress={() => navigation.navigate('Webhooks')}
          />
          <IconRow
            icon="shield-account-outline"
            title={t('privacy')}
            detail={t('privacySummary')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Column>
      )}

      <NotificationPreferences />

      <Column>
        <SectionLabel>{t('thisDevice')}</SectionLabel>
        <LanguageSegments />
        <DeskPreferences />
      </Column>

      <Column gap="xs">
        <SectionLabel>
          {t('about', { version: buildConfig.version })}
        </SectionLabel>
        <IconRow
          icon="script-text-outline"
          title={t('licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Column>

      <Button
        kind="dangerOutline"
        icon="logout"
        label={t('signOut')}
        onPress={() => setSigningOut(true)}
      />
      <Confirmation
        danger
        visible={signingOut}
        title={t('signOutQuestion', { name: session.instance.name })}
        message={t('signOutMessage')}
        confirmLabel={t('signOut')}
        onConfirm={() => void signOut(session)}
        onCancel={() => setSigningOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
