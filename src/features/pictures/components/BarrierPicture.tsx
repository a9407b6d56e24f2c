import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '../../../../domain/time';
import { hasCode } from '../../../shared/api';
import { IconButton, Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { useCan, useNow, useSiteTime } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { useStill } from '../api/pictures';
import { PictureFrame } from './PictureFrame';

/** By then somebody else may stand there. */
const OLD_AFTER_MS = 15 * SECOND;

/** A fresh still with its age. Nothing for a barrier with no camera, or a role that may not see pictures. */
export function BarrierPicture({
  barrierId,
}: {
  barrierId: string;
}): ReactElement | null {
  const barrier = useBarrier(barrierId);
  return useCan('seePictures') && barrier?.hasCamera ? (
    <Still barrierId={barrierId} name={barrier.name} />
  ) : null;
}

function Still({
  barrierId,
  name,
}: {
  barrierId: string;
  name: string;
}): ReactElement {
  const { t } = useTranslation('desk');
  const { data, error, isFetching, refetch } = useStill(barrierId);
  const still = error ? undefined : data;
  const failure = hasCode(error, 'controller_offline') ? 'offline' : 'silent';
  return (
    <PictureFrame
      heightShare={0.28}
      uri={still?.uri}
      label={t('picture.ofBarrier', { name })}
      absence={t(`picture.${isFetching ? 'taking' : failure}`)}
    >
      {still && <Age takenAt={still.takenAt} />}
      <View style={[styles.overlay, styles.again]}>
        <IconButton
          icon="refresh"
          label={t('picture.again')}
          onPress={() => void refetch({ cancelRefetch: false })}
        />
      </View>
    </PictureFrame>
  );
}

function Age({ takenAt }: { takenAt: number }): ReactElement {
  const { t } = useTranslation('desk');
  const { duration } = useSiteTime();
  const age = Math.max(SECOND, useNow() - takenAt);
  return (
    <View style={[styles.overlay, styles.age]}>
      <Text
        figures
        variant="caption"
        tone={age > OLD_AFTER_MS ? 'warn' : 'plain'}
      >
        {t('picture.age', { duration: duration(age) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    borderRadius: radii.round,
    backgroundColor: palette.sheet,
  },
  again: { top: space.xs, right: space.xs },
  age: {
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
