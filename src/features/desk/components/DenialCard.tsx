import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { WaitingDenial } from '../../../../domain/denial';
import { MINUTE, SECOND } from '../../../../domain/time';
import { phrases } from '../../../../domain/words/phrases';
import {
  Button,
  Column,
  IconText,
  Row,
  StatusCard,
  Text,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useNow } from '../../../shared/hooks';
import { useSite } from '../../../store/site';
import { useMovementWords, WhySheet } from '../../history';
import { MovementPicture } from '../../pictures';
import { useDenialReason } from '../hooks/useDenialReason';
import { DenialActions } from './DenialActions';

/** In a lower window, the picture would push the buttons out of view. */
const LOW_BELOW = 700;

function Wait({ since }: { since: string }): ReactElement {
  const { t } = useTranslation('desk');
  const ms = Math.max(0, useNow() - Date.parse(since));
  const seconds = String(Math.floor((ms % MINUTE) / SECOND)).padStart(2, '0');
  return (
    <Text variant="small" tone="warn" figures>
      {t('waiting', { time: `${Math.floor(ms / MINUTE)}:${seconds}` })}
    </Text>
  );
}

export function DenialCard({
  denial,
}: {
  denial: WaitingDenial;
}): ReactElement {
  const { t } = useTranslation('desk');
  const words = useMovementWords();
  const [explaining, setExplaining] = useState(false);
  const { movement, nearMatch, pictureOf, reads, since } = denial;
  const { barrierId, barrierName, direction, method, vehicleClass } = movement;
  const hasCamera = useSite(site => site.barriers.get(barrierId)?.hasCamera);
  const low = useWindowDimensions().height < LOW_BELOW;
  const picture = (hasCamera || pictureOf) && (
    <MovementPicture movementId={pictureOf} barrierName={barrierName} />
  );
  const who = words.whoOf(movement);
  const reason = useDenialReason(denial);

  return (
    <StatusCard
      tone="warn"
      accessibilityLabel={t('denied', { who, name: barrierName })}
      style={styles.card}
    >
      <Row wrap gap="xs">
        <Text variant="heading" style={styles.grow}>
          {who}
        </Text>
        <Wait since={since} />
      </Row>
      {!low && picture}
      <Row wrap>
        <Column gap={2} style={styles.grow}>
          <Text variant="small" tone="soft">
            {phrases(
              barrierName,
              direction !== 'none' && words.direction[direction],
              vehicleClass
                ? words.classOf(vehicleClass)
                : method && words.method[method],
              reads > 1 && t('reads', { reads }),
            )}
          </Text>
          <IconText icon="close-circle" tone="danger">
            {reason}
          </IconText>
          {nearMatch && (
            <IconText icon="approximately-equal">
              {t('nearMatch', nearMatch)}
            </IconText>
          )}
        </Column>
        <Button
          compact
          kind="quiet"
          label={t('why')}
          accessibilityLabel={`${t('why')}: ${who}`}
          onPress={() => setExplaining(true)}
        />
      </Row>
      <DenialActions denial={denial} who={words.nameOf(movement) ?? who} />
      {low && picture}
      <WhySheet
        movementId={explaining ? movement.id : null}
        onClose={() => setExplaining(false)}
      />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
