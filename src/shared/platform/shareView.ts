import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { saveText } from './files';

export async function shareView(
  view: RefObject<View | null>,
  fileName: string,
): Promise<void> {
  const text = await captureRef(view, { format: 'png', result: 'base64' });
  await saveText({ fileName, mimeType: 'image/png', text, encoding: 'base64' });
}
