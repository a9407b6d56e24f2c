import axios from 'axios';

/** The phone's files, by path. */
export const files = new Map<string, Buffer>();

export const CachesDirectoryPath = '/caches';

const under = (folder: string) =>
  [...files.keys()].filter(path => path.startsWith(folder));

export const exists = async (path: string) => under(path).length > 0;
export const mkdir = async () => {};
export const unlink = async (path: string) =>
  under(path).forEach(file => files.delete(file));
export const writeFile = async (
  path: string,
  text: string,
  encoding: BufferEncoding,
) => void files.set(path, Buffer.from(text, encoding));

interface Download {
  fromUrl: string;
  toFile: string;
  headers: Record<string, string>;
  progress(report: { bytesWritten: number }): void;
}

/** Like the library, it writes a success to the file and hands any other answer back as text. */
async function download({ fromUrl, toFile, headers, progress }: Download) {
  const { status, data } = await axios.get<Buffer>(fromUrl, {
    headers,
    responseType: 'arraybuffer',
    validateStatus: null,
  });
  if (status >= 300) return { statusCode: status, body: data.toString() };
  progress({ bytesWritten: data.length });
  files.set(toFile, data);
  return { statusCode: status };
}

export const downloadFile = (options: Download) => ({
  promise: download(options),
});
