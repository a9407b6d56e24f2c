// Reads a picture from standard input, and writes what encodePlan.ts calls `Answer`. It is JavaScript because it starts without a TypeScript loader.
import { constants, setPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { serialize } from 'node:v8';
import sharp from 'sharp';

const { megapixels, longestSide, fonts } = JSON.parse(process.argv[2]);
/** The app's ground colour and the colour of text on it. A drawing's white and black become these. */
const GROUND = [0x12, 0x16, 0x29];
const INK = [0xb4, 0xbc, 0xdc];
const SAMPLES = 40_000;
/** Brightness runs from 0 to 255. */
const PAPER_FROM = 215;
const INK_BELOW = 160;
const BRIGHTEST_MEAN = 80;
/** Turns each hue halfway round, which gives a negative its colours back. */
const OPPOSITE_HUE = [
  [-0.574, 1.43, 0.144],
  [0.426, 0.43, 0.144],
  [0.426, 1.43, -0.856],
];

setPriority(constants.priority.PRIORITY_LOW);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Png', 'Jpeg', 'Webp', 'Svg'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

/** A server often has no fonts. Writing with one makes it known to the SVG renderer. */
async function addFonts() {
  for (const fontfile of fonts)
    await sharp({ text: { text: 'A', fontfile } })
      .raw()
      .toBuffer();
}

function samplesOf(rgba) {
  const pixels = rgba.length / 4;
  return Array.from({ length: SAMPLES }, (_, index) => {
    // Steps of the golden ratio cannot fall in with a drawing's grid.
    const at = Math.floor(((index * 0.6180339887) % 1) * pixels) * 4;
    const [red, green, blue, alpha] = rgba.subarray(at, at + 4);
    return {
      brightness: 0.213 * red + 0.715 * green + 0.072 * blue,
      opaque: alpha >= 128,
    };
  });
}

function shareOf(list, holds) {
  return list.filter(holds).length / list.length;
}

/** Transparency is paper, unless all that is drawn is so light that it was meant for a dark ground. */
function lightingOf(rgba) {
  const samples = samplesOf(rgba);
  const drawn = samples.filter(({ opaque }) => opaque);
  const onDark = shareOf(drawn, each => each.brightness < INK_BELOW) < 0.01;
  const values = samples.map(({ brightness, opaque }) =>
    opaque ? brightness : onDark ? 0 : 255,
  );
  return {
    background: onDark ? `rgb(${GROUND})` : 'white',
    onPaper: shareOf(values, value => value >= PAPER_FROM) > 0.5,
    mean: values.reduce((sum, value) => sum + value) / SAMPLES,
  };
}

function darkened(picture, { onPaper, mean }) {
  if (onPaper)
    return picture.recomb(OPPOSITE_HUE).linear(
      GROUND.map((ground, channel) => (ground - INK[channel]) / 255),
      INK,
    );
  return mean > BRIGHTEST_MEAN ? picture.linear(BRIGHTEST_MEAN / mean) : null;
}

async function encode(file) {
  // Read from memory, an SVG has no address of its own, so the renderer follows none of its references.
  const source = sharp(file, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await source.metadata();
  const isVector = format === 'svg';
  if (isVector) await addFonts();
  else if (width * height > megapixels * 1e6) return { refused: 'too_large' };

  const { data, info } = await source
    .autoOrient()
    .resize(longestSide, longestSide, {
      fit: 'inside',
      withoutEnlargement: !isVector,
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lighting = lightingOf(data);
  const raw = { width: info.width, height: info.height, channels: 4 };
  const flat = () =>
    sharp(data, { raw }).flatten({ background: lighting.background });
  const [original, dark] = await Promise.all(
    [flat(), darkened(flat(), lighting)].map(picture =>
      picture?.webp({ quality: 88, effort: 1 }).toBuffer(),
    ),
  );
  return { width: info.width, height: info.height, looks: { original, dark } };
}

const answer = await encode(await buffer(process.stdin)).catch(() => ({
  refused: 'unreadable',
}));
process.stdout.write(serialize(answer));
