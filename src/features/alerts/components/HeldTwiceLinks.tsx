import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Text } from '../../../shared/components';
import { useCan } from '../../../shared/hooks';

/** An alert names no people, so it leads to the permissions that share each credential. */
export function HeldTwiceLinks({
  heldTwice,
}: {
  heldTwice: string[][];
}): ReactElement | null {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  if (!useCan('managePermissions')) return null;
  return (
    <>
      {heldTwice.map((ids, index) => (
        <Column key={index} gap="xs">
          <Text variant="small" tone="soft">
            {t('heldTwice.credential', { number: index + 1 })}
          </Text>
          <Row wrap>
            {ids.map((id, at) => (
              <Button
                key={id}
                compact
                kind="outline"
                label={t('heldTwice.permission', { number: at + 1 })}
                onPress={() => navigation.navigate('PermissionForm', { id })}
              />
            ))}
          </Row>
        </Column>
      ))}
    </>
  );
}
