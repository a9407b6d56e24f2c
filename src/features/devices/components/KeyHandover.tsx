import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { hubFileFor } from '../../../../domain/hubFileTemplate';
import {
  Button,
  codeStyles,
  Column,
  Notice,
  SecretCard,
  SectionLabel,
  StatusCard,
  Text,
} from '../../../shared/components';
import { SecretKept } from '../../../shared/forms';
import { useSession } from '../../../shared/hooks';
import { saveText } from '../../../shared/platform/files';

const FILE_NAME = 'site.yaml';

interface Props {
  hubKey: string;
  onKept: () => void;
}

/** The backend keeps only a hash of the key, so this is the one time that it can be read. */
export function KeyHandover({ hubKey, onKept }: Props): ReactElement {
  const { t } = useTranslation('devices');
  const text = hubFileFor({
    backendUrl: useSession().instance.baseUrl,
    key: hubKey,
  });
  const file = useMutation({
    mutationFn: () =>
      saveText({ fileName: FILE_NAME, mimeType: 'application/yaml', text }),
  });
  return (
    <Column>
      <Notice tone="warn" icon="key-variant">
        {t('key.once')}
      </Notice>
      <SecretCard label={t('key.title')}>{hubKey}</SecretCard>
      <SectionLabel>{t('key.file')}</SectionLabel>
      <Text variant="small" tone="soft">
        {t('key.howTo', { file: FILE_NAME })}
      </Text>
      <StatusCard accessibilityLabel={t('key.file')}>
        <ScrollView horizontal tabIndex={0}>
          <Text selectable variant="caption" style={codeStyles.code}>
            {text}
          </Text>
        </ScrollView>
      </StatusCard>
      <Button
        kind="outline"
        icon="download"
        label={t('key.save')}
        onPress={file.mutate}
      />
      {file.isError && <Notice tone="danger">{t('key.notSaved')}</Notice>}
      <SecretKept
        word={key => t(`key.${key}`)}
        safe={file.isSuccess}
        onKept={onKept}
      />
    </Column>
  );
}
