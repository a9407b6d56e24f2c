import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Download, DownloadRefusal, NamedFile } from './types';

const FOLDER = `${CachesDirectoryPath}/shared`;
const PROGRESS_MS = 200;
const SILENCE_MS = 120_000;

/** Shared files hold personal data. They outlive the share sheet only because Android's receiver reads them later. */
export async function clearSavedFiles(): Promise<void> {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
}

async function freshPath(fileName: string): Promise<string> {
  await clearSavedFiles();
  await mkdir(FOLDER);
  return `${FOLDER}/${fileName.replace(/[^\w.-]+/g, '-')}`;
}

async function share(path: string, type: string): Promise<void> {
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}

export async function saveDownload(
  download: Download,
): Promise<DownloadRefusal | null> {
  const path = await freshPath(download.fileName);
  const { statusCode, body = '' } = await downloadFile({
    fromUrl: download.url,
    toFile: path,
    headers: { Authorization: `Bearer ${download.token}` },
    cacheable: false,
    readTimeout: SILENCE_MS,
    progressInterval: PROGRESS_MS,
    // iOS reports progress only to a caller that also listens for the start.
    begin: () => download.onProgress?.(0),
    progress: ({ bytesWritten }) => download.onProgress?.(bytesWritten),
  }).promise;
  if (statusCode !== 200) {
    return { status: statusCode, body };
  }
  await share(path, download.mimeType);
  return null;
}

export async function saveText(
  file: NamedFile & { text: string; encoding?: 'base64' },
): Promise<void> {
  const path = await freshPath(file.fileName);
  await writeFile(path, file.text, file.encoding ?? 'utf8');
  await share(path, file.mimeType);
}
