import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WaitingDenial } from '../../../../domain/denial';
import { phrases } from '../../../../domain/words/phrases';
import { Button, Row, Text } from '../../../shared/components';
import { palette, space } from '../../../shared/constants/theme';
import { useDesk } from '../../../store/desk';
import { useCommandGate } from '../../commands';
import { useMovementWords } from '../../history';
import { useDenialReason } from '../hooks/useDenialReason';
import { wayThrough } from '../utils/needs';

export const DENIAL_BEHIND_HEIGHT = 60;

interface Props {
  denial: WaitingDenial;
  gone: boolean;
  /** Turns to its card, which then asks the question. */
  onTurnTo: () => void;
}

/** Someone whose card lies behind another, and who can be let in without turning to it first. */
export function DenialBehind({ denial, gone, onTurnTo }: Props): ReactElement {
  const { t } = useTranslation('desk');
  const words = useMovementWords();
  const { movement } = denial;
  const gate = useCommandGate(movement.barrierId, 'open');
  const who = words.nameOf(movement) ?? words.whoOf(movement);
  const reason = useDenialReason(denial);
  const label = t(`${wayThrough(denial)}.word`);
  return (
    <Row style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={1}>
          {who}
        </Text>
        <Text variant="caption" tone="warn" numberOfLines={1}>
          {gone ? t('gone') : phrases(movement.barrierName, reason)}
        </Text>
      </View>
      {gate.visible && (
        <Button
          compact
          kind="outline"
          label={label}
          accessibilityLabel={`${label}: ${who}`}
          disabled={gone || !gate.allowed}
          onPress={() => {
            useDesk.setState({ toLetIn: denial.id });
            onTurnTo();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: DENIAL_BEHIND_HEIGHT,
    paddingLeft: space.md,
    paddingRight: 12,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  words: { flex: 1 },
});
