import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { credentialMethod } from '../../../../domain/access/credentials';
import type { CredentialMethod } from '../../../../domain/access/credentials';
import type { Permission } from '../../../../domain/permission';
import type { ApiError } from '../../../shared/api';
import { useProblemWords } from '../../../shared/api';
import {
  Button,
  IconButton,
  IconRow,
  IconText,
  Notice,
  Row,
  StatusCard,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { MenuInput, TextField } from '../../../shared/forms';
import type { PermissionForm } from '../utils/formValues';
import { METHOD_ICONS } from '../utils/looks';

const KEYBOARDS: Partial<Record<CredentialMethod, TextInputProps>> = {
  plate: { autoCapitalize: 'characters' },
  pin: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
};

interface Props {
  form: PermissionForm;
  saved: Permission | undefined;
  /** The backend's refusal of a credential that another permission has. */
  duplicate: ApiError | null;
}

export function CredentialFields({
  form,
  saved,
  duplicate,
}: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const navigation = useNavigation();
  const problemWords = useProblemWords();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'credentials',
    keyName: 'key',
  });
  const current = useWatch({ control, name: 'credentials' });
  const errors = useFormState({ control }).errors.credentials;
  const listProblem = errors?.root?.message ?? errors?.message;
  const [holder] = duplicate?.related ?? [];

  return (
    <>
      {fields.map(({ key, id, ...initial }, index) => {
        const method = current[index]?.method ?? initial.method;
        const stored = saved?.credentials.find(each => each.id === id);
        const typed = current[index]?.value;
        const replaces = stored && typed && typed !== stored.value;
        const removal = (
          <IconButton
            icon="close"
            tone="soft"
            label={t('removeCredential', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        );
        return (
          <StatusCard
            key={key}
            accessibilityLabel={t('credentialNumber', { number: index + 1 })}
            style={styles.card}
          >
            {id ? (
              <IconRow
                icon={METHOD_ICONS[method]}
                title={t(`method.${method}`)}
                detail={
                  stored?.revoked && !replaces ? t('status.revoked') : null
                }
                detailTone="danger"
                right={removal}
              />
            ) : (
              <Row gap="xs" style={styles.methodRow}>
                <View style={styles.fill}>
                  <MenuInput
                    label={t('methodLabel')}
                    options={credentialMethod.options.map(value => ({
                      value,
                      label: t(`method.${value}`),
                    }))}
                    value={method}
                    onChange={next => {
                      form.setValue(`credentials.${index}.method`, next, {
                        shouldDirty: true,
                      });
                      form.clearErrors(`credentials.${index}`);
                      // A QR code has no field, and what was typed for another method must not become its secret.
                      if (next === 'qr')
                        form.setValue(`credentials.${index}.value`, '');
                    }}
                  />
                </View>
                {removal}
              </Row>
            )}
            {method === 'qr' ? (
              <IconText icon="qrcode">
                {t(id ? 'qr.kept' : 'qr.generated')}
              </IconText>
            ) : (
              <TextField
                control={control}
                name={`credentials.${index}.value`}
                label={t(`value.${method}`)}
                hint={
                  id && method === 'pin'
                    ? t('pinKept')
                    : t(`valueHint.${method}`)
                }
                autoCapitalize="none"
                autoComplete="off"
                {...KEYBOARDS[method]}
              />
            )}
            {replaces ? (
              <IconText icon="swap-horizontal">
                {t('replacesCredential')}
              </IconText>
            ) : null}
            {holder && errors?.[index]?.value?.type === 'server' && (
              <Notice
                tone="warn"
                action={{
                  label: t('openHolder'),
                  onPress: () =>
                    navigation.navigate('PermissionForm', { id: holder.id }),
                }}
              >
                {t('heldBy', { name: holder.name })}
              </Notice>
            )}
          </StatusCard>
        );
      })}
      {listProblem ? (
        <Notice tone="danger">{problemWords(listProblem)}</Notice>
      ) : null}
      <Button
        compact
        kind="outline"
        icon="plus"
        label={t('addCredential')}
        onPress={() =>
          append(
            {
              method:
                form.getValues('holderKind') === 'vehicle' ? 'plate' : 'rfid',
              value: '',
            },
            { shouldFocus: false },
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm + space.xs },
  methodRow: { alignItems: 'flex-end' },
  fill: { flex: 1 },
});
