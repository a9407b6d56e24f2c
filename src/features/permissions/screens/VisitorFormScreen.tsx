import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Permission } from '../../../../domain/permission';
import { Row, toast } from '../../../shared/components';
import {
  ChoiceField,
  DateField,
  FormScreen,
  LoadedForm,
  MissingChoices,
  MultiChoiceField,
  NumberField,
  TextField,
  TimeField,
  useZodForm,
} from '../../../shared/forms';
import { serverNow } from '../../../store/site';
import { useCreatePermission, usePassDefaults } from '../api/permissions';
import { useProfileList } from '../api/profiles';
import { QrDialog } from '../components/QrDialog';
import { useAccessWords } from '../hooks/useAccessWords';
import { useProfileOptions } from '../hooks/useProfileOptions';
import { useTargetOptions } from '../hooks/useTargetOptions';
import { newPass, passForm, permissionOf } from '../utils/visitorPass';

function VisitorForm({ zone }: { zone: string }): ReactElement {
  const { t } = useTranslation('visitors');
  const navigation = useNavigation();
  const create = useCreatePermission();
  const profiles = useProfileOptions();
  const targets = useTargetOptions();
  const hasNoProfiles = useProfileList().data?.items.length === 0;
  const [blank] = useState(() => newPass(serverNow(), zone));
  const form = useZodForm(passForm(zone, serverNow), blank);
  const [made, setMade] = useState<{ permission: Permission; value: string }>();
  const { control } = form;
  const limits = useAccessWords().limits({
    profileIds: [useWatch({ control, name: 'profileId' })],
    targets: [],
    weeklyWindows: [],
  });

  function finish(permission: Permission): void {
    const value = permission.credentials.find(
      ({ method }) => method === 'qr',
    )?.value;
    if (value) return setMade({ permission, value });
    toast(t('permissions:savedFor', { name: permission.holderName }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      title={t('pass')}
      form={form}
      saveLabel={t('create')}
      onSave={values => create(permissionOf(values, zone))}
      onSaved={finish}
    >
      <TextField
        control={control}
        name="holderName"
        label={t('visitor')}
        autoComplete="off"
      />
      <TextField
        control={control}
        name="host"
        label={t('host')}
        autoComplete="off"
      />
      <Row wrap style={styles.times}>
        <View style={styles.part}>
          <DateField control={control} name="day" label={t('day')} />
        </View>
        <Row wrap style={[styles.times, styles.part]}>
          <View style={styles.part}>
            <TimeField control={control} name="from" label={t('from')} />
          </View>
          <View style={styles.part}>
            <TimeField control={control} name="to" label={t('to')} />
          </View>
        </Row>
      </Row>
      <MissingChoices list="/profiles" />
      {hasNoProfiles ? (
        <MultiChoiceField
          control={control}
          name="targets"
          label={t('permissions:targets')}
          options={targets}
        />
      ) : (
        <ChoiceField
          control={control}
          name="profileId"
          look="menu"
          label={t('profiles:profile')}
          hint={limits.join(', ')}
          options={profiles}
        />
      )}
      <TextField
        control={control}
        name="plate"
        label={t('permissions:value.plate')}
        hint={t('plateHint')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <NumberField
        nullable
        control={control}
        name="maxEntries"
        label={t('maxEntries')}
        hint={t('maxEntriesHint')}
      />
      {made && <QrDialog {...made} onClose={() => navigation.goBack()} />}
    </FormScreen>
  );
}

export function VisitorFormScreen(): ReactElement {
  const { t } = useTranslation('visitors');
  return (
    <LoadedForm title={t('pass')} record={usePassDefaults()}>
      {settings => settings && <VisitorForm zone={settings.timezone} />}
    </LoadedForm>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  part: { flexGrow: 1, flexShrink: 1 },
});
