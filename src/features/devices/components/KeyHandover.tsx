import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { hubFileFor } from '../../../../domain/hubFileTemplate';
import { useApi } from '../../../shared/api';
import {
  Button,
  Column,
  Notice,
  SectionLabel,
  StatusCard,
  Text,
} from '../../../shared/components';
import { saveText } from '../../../shared/platform/files';

const FILE_NAME = 'site.yaml';

/** The backend keeps only a hash of the key, so this is the one time that it can be read. */
export function KeyHandover({ hubKey }: { hubKey: string }): ReactElement {
  const { t } = useTranslation('devices');
  const text = hubFileFor({ backendUrl: useApi().baseUrl, key: hubKey });
  const [unsaved, setUnsaved] = useState(false);
  const save = (): void => {
    setUnsaved(false);
    saveText({ fileName: FILE_NAME, mimeType: 'application/yaml', text }).catch(
      () => setUnsaved(true),
    );
  };
  return (
    <Column>
      <Notice tone="warn" icon="key-variant">
        {t('key.once')}
      </Notice>
      <SectionLabel>{t('key.title')}</SectionLabel>
      <StatusCard accessibilityLabel={t('key.title')}>
        <Text selectable variant="small" tone="glow" style={styles.code}>
          {hubKey}
        </Text>
      </StatusCard>
      <SectionLabel>{t('key.file')}</SectionLabel>
      <Text variant="small" tone="soft">
        {t('key.howTo', { file: FILE_NAME })}
      </Text>
      <StatusCard accessibilityLabel={t('key.file')}>
        <ScrollView horizontal tabIndex={0}>
          <Text selectable variant="caption" style={styles.code}>
            {text}
          </Text>
        </ScrollView>
      </StatusCard>
      <Button
        kind="outline"
        icon="download"
        label={t('key.save')}
        onPress={save}
      />
      {unsaved && <Notice tone="danger">{t('key.notSaved')}</Notice>}
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace' },
});
