import type { IncomingMessage } from 'node:http';
import { Transform, type Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import Busboy from '@fastify/busboy';
import { isDocument, type Message } from './message';

const LARGEST_TEXT = 2 * 1024 * 1024;
/** Dahua, Milesight and Axis cameras put their pictures inside the event, in base64. */
const LARGEST_TEXT_WITH_PICTURES = 16 * 1024 * 1024;
const LARGEST_UPLOAD = 32 * 1024 * 1024;

export class TooLarge extends Error {}

function atMost(bytes: number): Transform {
  let left = bytes;
  return new Transform({
    transform(chunk: Buffer, _, done) {
      left -= chunk.length;
      done(left < 0 ? new TooLarge() : null, chunk);
    },
  });
}

/** Unlike a plain pipeline, this leaves the request standing after a fault, so that it can be answered. */
function limited(request: IncomingMessage, bytes: number): Readable {
  const body = atMost(bytes);
  request.on('error', error => body.destroy(error));
  return request.pipe(body);
}

export async function readMessage(
  request: IncomingMessage,
  query: URLSearchParams,
  pictures: boolean,
): Promise<Message> {
  const largest = pictures ? LARGEST_TEXT_WITH_PICTURES : LARGEST_TEXT;
  const type = request.headers['content-type'] ?? '';
  const fields = Object.fromEntries(query);
  if (/^multipart\//i.test(type))
    return readParts(request, type, fields, largest);
  const body = await text(limited(request, largest));
  if (!/urlencoded/i.test(type) || isDocument(body))
    return { fields, texts: [body] };
  const form = Object.fromEntries(new URLSearchParams(body));
  return { fields: { ...fields, ...form }, texts: Object.values(form) };
}

async function readParts(
  request: IncomingMessage,
  type: string,
  fields: Message['fields'],
  largest: number,
): Promise<Message> {
  const texts: Promise<string>[] = [];
  const images: Promise<Buffer | undefined>[] = [];
  const parts = new Busboy({
    headers: { 'content-type': type },
    limits: { parts: 16, fieldSize: largest, fileSize: largest },
  });
  parts.on('field', (name, value) => {
    fields[name] = value;
    texts.push(Promise.resolve(value));
  });
  parts.on('file', (_name, file, fileName, _encoding, mimeType) => {
    if (mimeType.startsWith('image/') || /\.jpe?g$/i.test(fileName ?? ''))
      images.push(
        buffer(file).then(
          image => (file.truncated ? undefined : image),
          () => undefined,
        ),
      );
    else texts.push(text(file).catch(() => ''));
  });
  await pipeline(limited(request, LARGEST_UPLOAD), parts);
  const [picture] = (await Promise.all(images))
    .filter(image => image !== undefined)
    .sort((a, b) => b.length - a.length);
  return { fields, texts: await Promise.all(texts), picture };
}
