import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '../../../shared/components';
import { Overlay } from '../../../shared/components/Overlay';
import { palette, space } from '../../../shared/constants/theme';
import { useIsWide } from '../../../shared/hooks';

/** A phone's card already gives a picture the whole width, so there it grows past the edges and scrolls. */
const PHONE_ZOOM = 2.5;

interface Props {
  uri: string;
  label: string;
  onClose: () => void;
}

/** As large as the window allows, to read a plate or tell a face. */
export function EnlargedPicture({ uri, label, onClose }: Props): ReactElement {
  const { t } = useTranslation('common');
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const zoom = !useIsWide() && height > width ? PHONE_ZOOM : 1;
  const scroller = useRef<ScrollView>(null);
  const centre = (): void =>
    scroller.current?.scrollTo({
      x: (width * (zoom - 1)) / 2,
      animated: false,
    });
  return (
    <Overlay label={label} onClose={onClose}>
      <View style={[styles.stage, { paddingBottom: bottom }]}>
        <Row style={styles.head}>
          <Text
            role="heading"
            aria-level={2}
            variant="strong"
            style={styles.fill}
          >
            {label}
          </Text>
          <IconButton icon="close" label={t('dismiss')} onPress={onClose} />
        </Row>
        <ScrollView
          ref={scroller}
          horizontal
          tabIndex={0}
          onContentSizeChange={centre}
        >
          <Image
            source={{ uri }}
            accessibilityLabel={label}
            resizeMode="contain"
            style={{ width: width * zoom }}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: palette.sheet },
  head: { padding: space.xs, paddingLeft: space.md },
  fill: { flex: 1 },
});
