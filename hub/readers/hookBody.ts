import type { IncomingMessage } from 'node:http';
import { Transform, type Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import Busboy from '@fastify/busboy';
import { isDocument, type Message } from './message';

/** Axis cameras put a picture inside the event itself. */
const LARGEST_TEXT = 2 * 1024 * 1024;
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
): Promise<Message> {
  const type = request.headers['content-type'] ?? '';
  const fields = Object.fromEntries(query);
  if (/^multipart\//i.test(type)) return readParts(request, type, fields);
  const body = await text(limited(request, LARGEST_TEXT));
  if (!/urlencoded/i.test(type) || isDocument(body))
    return { fields, texts: [body] };
  const form = Object.fromEntries(new URLSearchParams(body));
  return { fields: { ...fields, ...form }, texts: Object.values(form) };
}

/** Pictures are discarded as they stream past. */
async function readParts(
  request: IncomingMessage,
  type: string,
  fields: Message['fields'],
): Promise<Message> {
  const texts: Promise<string>[] = [];
  const parts = new Busboy({
    headers: { 'content-type': type },
    limits: { parts: 16, fieldSize: LARGEST_TEXT, fileSize: LARGEST_TEXT },
  });
  parts.on('field', (name, value) => {
    fields[name] = value;
    texts.push(Promise.resolve(value));
  });
  parts.on('file', (_name, file, fileName, _encoding, mimeType) => {
    if (mimeType.startsWith('image/') || /\.jpe?g$/i.test(fileName ?? ''))
      file.on('error', () => undefined).resume();
    else texts.push(text(file).catch(() => ''));
  });
  await pipeline(limited(request, LARGEST_UPLOAD), parts);
  return { fields, texts: await Promise.all(texts) };
}
