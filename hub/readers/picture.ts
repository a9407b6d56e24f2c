import { textAt } from '../fieldPath';
import { documentOf, type Message } from './message';

/** Where Dahua, Milesight and Axis cameras put the whole scene, in base64. */
const USUAL_PATHS = [
  'Picture.NormalPic.Content',
  'full_image',
  'full_snapshot',
  'ImageArray.0.BinaryImage',
];

/** The picture that came with a read: a part of the message, or a field of its document. */
export function pictureIn(
  message: Message,
  paths: readonly string[] = USUAL_PATHS,
): Buffer | undefined {
  if (message.picture) return message.picture;
  try {
    const document = documentOf(message);
    const encoded = paths.map(path => textAt(document, path)).find(Boolean);
    // It may be a data URL.
    return encoded
      ? Buffer.from(encoded.slice(encoded.indexOf(',') + 1), 'base64')
      : undefined;
  } catch {
    return undefined;
  }
}
