import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../../shared/constants/theme';
import { useImageUri } from '../../../shared/platform/imageUri';
import { usePlanImage } from '../api/plans';
import { toScreen, type Camera } from '../utils/camera';
import type { DrawnPlan, PlanFrame } from '../utils/planFrame';
import type { Size } from '../utils/projection';
import { LargeImage } from './LargeImage';

/** Fills its parent. Until the picture has come, a plain sheet holds its place. */
export const PlanImageView = memo(function ImageView({
  plan,
}: {
  plan: DrawnPlan;
}): ReactElement {
  const uri = useImageUri(usePlanImage(plan).data);
  return uri ? (
    <LargeImage testID="plan-picture" uri={uri} />
  ) : (
    <View style={styles.blank} />
  );
});

interface Props {
  frame: PlanFrame;
  camera: Camera;
  size: Size;
}

/** Laid out once at its own size and then only transformed, so that a pan or zoom decodes nothing. */
export function PlanPicture({ frame, camera, size }: Props): ReactElement {
  const { width, height } = frame.plan.image;
  const from = toScreen({ x: frame.left, y: frame.top }, camera, size);
  const to = toScreen({ x: frame.right, y: frame.bottom }, camera, size);
  const transform = [
    { translateX: (from.x + to.x - width) / 2 },
    { translateY: (from.y + to.y - height) / 2 },
    { scale: (to.x - from.x) / width },
  ];
  return (
    <View aria-hidden style={[styles.sheet, { width, height, transform }]}>
      <PlanImageView plan={frame.plan} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  blank: { width: '100%', height: '100%', backgroundColor: palette.card },
});
