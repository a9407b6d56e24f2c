import { unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FileKind, PickFile } from './types';

const TYPES: Record<FileKind, string[]> = {
  // Android's providers also label a CSV file as plain text or as an old workbook.
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
  picture: [types.images],
};

export const pickFile: PickFile = async (kind, maxBytes) => {
  const picked = await pick({ type: TYPES[kind] }).catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return null;
    throw error;
  });
  if (!picked) return null;
  const [{ uri, name, size }] = picked;
  try {
    if ((size ?? 0) > maxBytes) return 'too_large';
    return { name: name ?? '', content: await (await fetch(uri)).blob() };
  } finally {
    // iOS hands over a copy, which would leave personal data on the phone. Android hands over the original.
    if (Platform.OS === 'ios')
      await unlink(decodeURIComponent(uri.replace('file://', '')));
  }
};
