import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Text } from '../../../shared/components';
import { TOUCH } from '../../../shared/constants/theme';
import type { Listed } from '../utils/filters';
import type { Point } from '../utils/projection';

const STEP = 4;
const ARROWS = [
  { way: 'left', icon: 'arrow-left', x: -STEP, y: 0 },
  { way: 'up', icon: 'arrow-up', x: 0, y: -STEP },
  { way: 'down', icon: 'arrow-down', x: 0, y: STEP },
  { way: 'right', icon: 'arrow-right', x: STEP, y: 0 },
] as const;

interface Props {
  selected: Listed | undefined;
  onNudge: (pixels: Point) => void;
  onTakeOff: (id: string) => void;
}

/** Says where the selected barrier stands, and moves it for those who cannot drag. */
export function NudgeBar({
  selected,
  onNudge,
  onTakeOff,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const percent = (share: number): number => Math.round(share * 100);
  return (
    <Row wrap gap="xs">
      <View role="status" style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {selected?.name ?? t('placing.choose')}
        </Text>
        <Text variant="small" tone="soft" figures>
          {selected?.place
            ? t('placing.position', {
                x: percent(selected.place.x),
                y: percent(selected.place.y),
              })
            : t('placing.hint')}
        </Text>
      </View>
      <Row wrap gap="xs">
        {ARROWS.map(({ way, icon, x, y }) => (
          <IconButton
            key={way}
            icon={icon}
            label={t(`placing.move.${way}`)}
            disabled={!selected}
            onPress={() => onNudge({ x, y })}
          />
        ))}
        <IconButton
          icon="map-marker-remove-outline"
          tone="danger"
          label={t('placing.takeOff')}
          disabled={!selected}
          onPress={() => selected && onTakeOff(selected.id)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 220, minHeight: TOUCH },
});
