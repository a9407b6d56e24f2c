import type { RefObject } from 'react';
import type { View } from 'react-native';
import { saveBlob } from './saveBlob.web';

const SCALE = 4;

/** Downloads the drawing inside the view as a PNG. */
export async function shareView(
  view: RefObject<View | null>,
  fileName: string,
): Promise<void> {
  const drawing = (view.current as unknown as Element).querySelector('svg');
  if (!drawing) throw new Error('The view holds no drawing');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(drawing))}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width * SCALE, image.height * SCALE);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  saveBlob(await canvas.convertToBlob(), fileName);
}
