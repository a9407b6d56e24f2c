import axios from 'axios';
import { saveBlob } from './saveBlob.web';
import type { Download, DownloadRefusal, NamedFile } from './types';

/** Downloads belong to the browser's user, and stay. */
export async function clearSavedFiles(): Promise<void> {}

export async function saveDownload(
  download: Download,
): Promise<DownloadRefusal | null> {
  const { status, data } = await axios.get<Blob>(download.url, {
    headers: { Authorization: `Bearer ${download.token}` },
    responseType: 'blob',
    validateStatus: null,
    onDownloadProgress: ({ loaded }) => download.onProgress?.(loaded),
  });
  if (status !== 200) {
    return { status, body: await data.text() };
  }
  saveBlob(data, download.fileName);
  return null;
}

export async function saveText(
  file: NamedFile & { text: string },
): Promise<void> {
  saveBlob(new Blob([file.text], { type: file.mimeType }), file.fileName);
}
