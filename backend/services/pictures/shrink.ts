import { Refusal } from '../../refusal';

const LONGEST_SIDE = 1280;
const MOST_PIXELS = 40e6;
const FORMATS = ['jpeg', 'png', 'webp'];

/** A JPEG that is small enough for a phone, upright, and without the camera's metadata. */
export async function shrink(upload: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    // Many cameras write JPEGs that a strict decoder warns about.
    const image = sharp(upload, {
      limitInputPixels: MOST_PIXELS,
      failOn: 'error',
    });
    const { format } = await image.metadata();
    if (!FORMATS.includes(format)) throw new Error(`It is ${format}`);
    return await image
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    throw new Refusal(
      400,
      'not_a_picture',
      'Send a JPEG, PNG or WebP of at most 40 million pixels',
    );
  }
}
