import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { codeCheck, passwordCheck } from '../../../../domain/user';
import type { CodeEnrolment } from '../../../../domain/user';
import { Notice, Screen, Text, toast } from '../../../shared/components';
import {
  FormScreen,
  PasswordField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useSettings } from '../../../shared/hooks';
import { useBeginCodes, useConfirmCodes, useRemoveCodes } from '../api/account';
import { EnrolmentCode } from '../components/EnrolmentCode';
import { useOwnUser } from '../api/useOwnUser';

export function OneTimeCodesScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { hasOneTimeCodes } = useOwnUser();
  const required = useSettings()?.requireOneTimeCodes;
  const [enrolment, setEnrolment] = useState<CodeEnrolment>();

  if (enrolment) return <ConfirmCode enrolment={enrolment} />;
  if (!hasOneTimeCodes) return <BeginEnrolment onBegun={setEnrolment} />;
  if (!required) return <TurnOff />;
  return (
    <Screen title={t('codes.title')} width="narrow">
      <Notice tone="ok">{t('codes.areOn')}</Notice>
      <Text tone="soft">{t('codes.mustStay')}</Text>
    </Screen>
  );
}

function BeginEnrolment({
  onBegun,
}: {
  onBegun: (enrolment: CodeEnrolment) => void;
}): ReactElement {
  const { t } = useTranslation('auth');
  const begin = useBeginCodes();
  const form = useZodForm(passwordCheck, { password: '' });
  return (
    <FormScreen
      title={t('codes.title')}
      form={form}
      saveLabel={t('codes.begin')}
      onSave={begin}
      onSaved={onBegun}
    >
      <Text tone="soft">{t('codes.about')}</Text>
      <PasswordField
        control={form.control}
        name="password"
        label={t('yourPassword')}
      />
    </FormScreen>
  );
}

function ConfirmCode({
  enrolment,
}: {
  enrolment: CodeEnrolment;
}): ReactElement {
  const { t } = useTranslation('auth');
  const confirm = useConfirmCodes();
  const form = useZodForm(codeCheck, { code: '' });
  return (
    <FormScreen
      title={t('codes.title')}
      form={form}
      saveLabel={t('codes.turnOn')}
      onSave={async values => {
        await confirm(values);
        toast(t('codes.areOn'));
      }}
    >
      <EnrolmentCode enrolment={enrolment} />
      <TextField
        control={form.control}
        name="code"
        label={t('codes.code')}
        hint={t('codes.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </FormScreen>
  );
}

function TurnOff(): ReactElement {
  const { t } = useTranslation('auth');
  const remove = useRemoveCodes();
  const form = useZodForm(passwordCheck, { password: '' });
  return (
    <FormScreen
      title={t('codes.title')}
      form={form}
      saveLabel={t('codes.turnOff')}
      onSave={async values => {
        await remove(values);
        toast(t('codes.areOff'));
      }}
    >
      <Notice tone="ok">{t('codes.areOn')}</Notice>
      <PasswordField
        control={form.control}
        name="password"
        label={t('yourPassword')}
      />
    </FormScreen>
  );
}
