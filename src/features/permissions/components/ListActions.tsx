import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionFilter } from '../../../../domain/permission';
import { useErrorWords } from '../../../shared/api';
import { Button, IconButton, Row, toast } from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';
import { useExportPermissions } from '../api/files';

/** What an admin can do beside adding a holder. Without room for words, they are icons. */
export function ListActions({
  labelled,
  filter,
}: {
  labelled: boolean;
  /** An export holds what the list shows. */
  filter: PermissionFilter;
}): ReactElement | null {
  const { t } = useTranslation('visitors');
  const navigation = useNavigation();
  const errorWords = useErrorWords();
  const save = useExportPermissions(filter);
  if (!useCan('managePermissions')) return null;
  const pass = {
    label: t('pass'),
    onPress: () => navigation.navigate('VisitorForm'),
  };
  const openImport = (): void => navigation.navigate('PermissionImport');
  return labelled ? (
    <Row style={{ marginRight: space.xs }}>
      <Button
        compact
        kind="outline"
        label={t('imports:import')}
        onPress={openImport}
      />
      <Button
        compact
        kind="outline"
        label={t('imports:export')}
        busy={save.isPending}
        onPress={() =>
          save.mutate(undefined, { onError: error => toast(errorWords(error)) })
        }
      />
      <Button compact kind="outline" {...pass} />
    </Row>
  ) : (
    <>
      <IconButton
        icon="swap-vertical"
        label={t('imports:title')}
        onPress={openImport}
      />
      <IconButton icon="account-clock-outline" {...pass} />
    </>
  );
}
