import {
  memo,
  useImperativeHandle,
  useMemo,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  useSiteCamera,
  type Framing,
  type SiteCameraControl,
} from '../hooks/useSiteCamera';
import { useSize } from '../hooks/useSize';
import type { MapFailure } from '../types';
import { marksOf } from '../utils/framing';
import type { Mark } from '../utils/marks';
import { BarrierPin } from './BarrierPin';
import { ClusterPin } from './ClusterPin';
import { Ground } from './Ground';

interface Props extends Omit<Framing, 'marksInView' | 'size'> {
  ref: Ref<SiteCameraControl>;
  apiKey: string | null;
  panelWidth: number;
  onSelect: (id: string) => void;
  onPressGround: () => void;
  onFailure: (failure: MapFailure) => void;
}

export const SiteCanvas = memo(function Canvas({
  ref,
  apiKey,
  panelWidth,
  frame,
  filtering,
  places,
  filters,
  selectedId,
  insets,
  cramped,
  onSelect,
  onPressGround,
  onFailure,
}: Props): ReactElement {
  const [size, onLayout] = useSize();
  const marksInView = useMemo(() => marksOf(places), [places]);
  const [camera, control] = useSiteCamera(
    useMemo(
      () => ({
        frame,
        filtering,
        places,
        filters,
        marksInView,
        selectedId,
        size,
        insets,
        cramped,
      }),
      [
        frame,
        filtering,
        places,
        filters,
        marksInView,
        selectedId,
        size,
        insets,
        cramped,
      ],
    ),
  );
  useImperativeHandle(ref, () => control, [control]);

  const soleId = ({ members }: Mark): string | undefined =>
    members.length === 1 ? members[0]?.id : undefined;
  const renderMark = (mark: Mark): ReactElement => {
    const id = soleId(mark);
    return id ? (
      <BarrierPin
        id={id}
        spot={mark.label}
        selected={id === selectedId}
        onSelect={onSelect}
      />
    ) : (
      <ClusterPin mark={mark} onPress={control.openCluster} />
    );
  };
  const pressMark = (mark: Mark): void => {
    const id = soleId(mark);
    if (id) onSelect(id);
    else control.openCluster(mark);
  };

  return (
    <View testID="site-canvas" style={styles.canvas} onLayout={onLayout}>
      {camera && size && (
        <Ground
          apiKey={apiKey}
          panelWidth={panelWidth}
          frame={frame}
          camera={camera}
          size={size}
          marks={marksInView(camera, size)}
          renderMark={renderMark}
          onMove={control.moveByHand}
          onPress={onPressGround}
          onPressMark={pressMark}
          onFailure={onFailure}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  // Behind the controls, though after them in the keyboard's order.
  canvas: { position: 'absolute', inset: 0, zIndex: 0 },
});
