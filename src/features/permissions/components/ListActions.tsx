import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row } from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';

/** What an admin can do beside adding a holder. Without room for words, they are icons. */
export function ListActions({
  labelled,
}: {
  labelled: boolean;
}): ReactElement | null {
  const { t } = useTranslation('visitors');
  const navigation = useNavigation();
  if (!useCan('managePermissions')) return null;
  const pass = {
    label: t('pass'),
    onPress: () => navigation.navigate('VisitorForm'),
  };
  return labelled ? (
    <Row style={{ marginRight: space.xs }}>
      <Button compact kind="outline" {...pass} />
    </Row>
  ) : (
    <IconButton icon="account-clock-outline" {...pass} />
  );
}
