import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PermissionFilter } from '../../../../domain/permission';
import { Button, IconButton, Row, Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import type { Selection } from '../hooks/useSelection';
import { BULK_CHANGES, BulkDialog, type BulkRequest } from './BulkDialog';

interface Props {
  selection: Selection;
  filter: PermissionFilter;
  /** How many match the filter. */
  total: number | undefined;
}

export function BulkBar({ selection, filter, total }: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const [request, setRequest] = useState<BulkRequest>();
  const { all, ids } = selection;
  const count = (all ? total : undefined) ?? ids.length;
  return (
    <Row wrap spread style={styles.bar}>
      <Row wrap gap={0} style={styles.part}>
        <IconButton
          icon="close"
          label={t('bulk.clear')}
          onPress={selection.clear}
        />
        <Text role="status" variant="strong" figures>
          {t('bulk.chosen', { count })}
        </Text>
        {total !== undefined && count < total && (
          <Button
            compact
            kind="quiet"
            label={t('bulk.chooseAll', { count: total })}
            onPress={selection.chooseAll}
          />
        )}
      </Row>
      <Row wrap style={styles.part}>
        {BULK_CHANGES.map(change => (
          <Button
            key={change}
            compact
            kind="outline"
            label={t(`bulk.${change}.label`)}
            accessibilityLabel={t(`bulk.${change}.spoken`)}
            onPress={() =>
              setRequest({
                change,
                rows: { ...(all ? { filter } : { ids }), expectedCount: count },
              })
            }
          />
        ))}
      </Row>
      {request && (
        <BulkDialog
          {...request}
          onDone={selection.clear}
          onClose={() => setRequest(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    padding: space.xs,
    rowGap: 0,
    borderRadius: radii.md,
    backgroundColor: palette.raised,
  },
  part: { maxWidth: '100%' },
});
