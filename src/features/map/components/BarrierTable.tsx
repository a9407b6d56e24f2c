import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { useControllers, useGroups } from '../../../shared/hooks';
import type { Listed } from '../utils/filters';
import { BarrierRow, columns, DISC, type RowShape } from './BarrierRow';
import { TextScaleProbe } from './TextScaleProbe';

const ROW_HEIGHTS: Record<RowShape, number> = {
  columns: 60,
  twoLines: 60,
  nameAndState: 72,
};
const HEADINGS = [
  ['barrier', columns.name],
  ['state', columns.wide],
  ['type', columns.narrow],
  ['groups', columns.wide],
  ['controller', columns.wide],
] as const;

/** By the width that the table would have at the usual size of text. */
function shapeFor(width: number): RowShape {
  if (width >= 640) return 'columns';
  return width >= 320 ? 'twoLines' : 'nameAndState';
}

interface Props {
  barriers: readonly Listed[];
  width: number;
  selectedId: string | undefined;
  onSelect: (id: string) => void;
}

/** Each row reads its own barrier, so one change renders one row. */
export const BarrierTable = memo(function Table({
  barriers,
  width,
  selectedId,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const [textScale, setTextScale] = useState(1);
  const shape = shapeFor(width / textScale);
  const height = Math.round(ROW_HEIGHTS[shape] * textScale);
  const groups = useGroups();
  const controllers = useControllers();
  const names = useMemo(
    () => new Map([...groups, ...controllers].map(one => [one.id, one.name])),
    [groups, controllers],
  );

  return (
    <View role="table" aria-label={t('table')} style={styles.table}>
      <TextScaleProbe onScale={setTextScale} />
      {shape === 'columns' && (
        <View role="row" style={[columns.row, styles.headings]}>
          {HEADINGS.map(([key, style]) => (
            <Text
              key={key}
              role="columnheader"
              variant="label"
              tone="soft"
              style={style}
            >
              {t(`column.${key}`)}
            </Text>
          ))}
        </View>
      )}
      <FlatList
        data={barriers}
        keyExtractor={({ id }) => id}
        getItemLayout={(_, index) => ({
          index,
          length: height,
          offset: index * height,
        })}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { id } }) => (
          <BarrierRow
            id={id}
            height={height}
            shape={shape}
            selected={id === selectedId}
            names={names}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  table: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.cardLine,
    backgroundColor: palette.card,
  },
  headings: {
    paddingLeft: DISC + 24,
    paddingVertical: space.sm + 2,
    backgroundColor: palette.header,
  },
});
