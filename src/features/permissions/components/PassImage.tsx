import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Modules from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { palette, radii } from '../../../shared/constants/theme';

const WIDTH = 300;
const CODE = 220;
const MARGIN = 16;
/** What a dialog takes of the window's width. */
const AROUND = 66;
/** Generous, as a share of the type's size: a drawing cannot measure its text. */
const LETTER_WIDTH = 0.6;

interface Props {
  value: string;
  label: string;
  site: string;
  details: string[];
  ref: Ref<View>;
}

interface Line {
  text: string;
  size: number;
  y: number;
}

function linesOf(text: string, size: number, top: number): Line[] {
  const most = Math.floor((WIDTH - 2 * MARGIN) / (size * LETTER_WIDTH));
  const parts = text.match(
    new RegExp(`\\S.{0,${most - 1}}(?=\\s|$)|\\S{${most}}`, 'gu'),
  );
  return (parts ?? []).map((part, index) => ({
    text: part,
    size,
    y: top + (index + 1) * size * 1.35,
  }));
}

/** The code with the site above it and `details` below, as one drawing, so that the words travel with the image. */
export function PassImage({
  value,
  label,
  site,
  details,
  ref,
}: Props): ReactElement {
  const width = Math.min(WIDTH, useWindowDimensions().width - AROUND);
  const heading = linesOf(site, 18, MARGIN / 2);
  const codeTop = heading.at(-1)?.y ?? 0;
  const lines = [...heading];
  let bottom = codeTop + CODE - MARGIN;
  for (const detail of details) {
    lines.push(...linesOf(detail, 13, bottom + 6));
    bottom = lines.at(-1)?.y ?? bottom;
  }
  const height = Math.ceil(bottom + MARGIN);

  return (
    <View style={styles.frame}>
      <View
        ref={ref}
        accessible
        role="img"
        aria-label={[label, site, ...details].join('. ')}
        collapsable={false}
      >
        <Svg
          width={width}
          height={Math.round((height * width) / WIDTH)}
          viewBox={`0 0 ${WIDTH} ${height}`}
        >
          <Rect width={WIDTH} height={height} fill={palette.paper} />
          <G transform={`translate(${(WIDTH - CODE) / 2} ${codeTop})`}>
            <Modules
              value={value}
              size={CODE}
              quietZone={32}
              color={palette.ink}
              backgroundColor={palette.transparent}
            />
          </G>
          {lines.map(line => (
            <Text
              key={line.y}
              x={WIDTH / 2}
              y={line.y}
              textAnchor="middle"
              fontFamily="sans-serif"
              fontSize={line.size}
              fontWeight={heading.includes(line) ? 'bold' : 'normal'}
              fill={palette.ink}
            >
              {line.text}
            </Text>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radii.md, overflow: 'hidden' },
});
