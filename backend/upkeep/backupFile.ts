import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline as pipeAll } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { Decrypter, Encrypter } from 'age-encryption';
import { OWNER_ONLY } from '../files';
import { messageOf, StartupError } from '../startupError';

/** Called only once a passphrase is needed, since it may ask the person at the terminal. */
export type AskPassphrase = () => Promise<string>;

const AGE_MAGIC = 'age-encryption.org/';

/** Node counts a web stream's queue in chunks, and by default would read a gigabyte ahead. */
function asWebStream(source: Readable): ReadableStream<Uint8Array> {
  return Readable.toWeb(source, {
    strategy: { highWaterMark: 4 },
  }) as ReadableStream<Uint8Array>;
}

export async function writeLines(
  file: string,
  lines: AsyncIterable<string>,
  passphrase: string,
): Promise<void> {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  // An error on the way reaches the reader through the last stream.
  const packed = pipeline(
    lines,
    createGzip({ level: constants.Z_BEST_SPEED }),
    () => {},
  );
  await pipeAll(
    await encrypter.encrypt(asWebStream(packed)),
    createWriteStream(file, { mode: OWNER_ONLY, flush: true }),
  );
}

/** Release 0.1.0 did not encrypt its back-ups. */
async function decrypted(
  file: string,
  askPassphrase: AskPassphrase,
): Promise<AsyncIterable<Uint8Array>> {
  const start = await buffer(
    createReadStream(file, { end: AGE_MAGIC.length - 1 }),
  );
  if (start.toString() !== AGE_MAGIC) return createReadStream(file);

  const decrypter = new Decrypter();
  decrypter.addPassphrase(await askPassphrase());
  try {
    return await decrypter.decrypt(asWebStream(createReadStream(file)));
  } catch {
    throw new StartupError(
      `This passphrase does not open ${file}, or the file is damaged. Nothing was restored`,
    );
  }
}

export async function* readValues(
  file: string,
  askPassphrase: AskPassphrase,
): AsyncGenerator<unknown, void> {
  let input: Readable | undefined;
  try {
    const packed = await decrypted(file, askPassphrase);
    input = pipeline(packed, createGunzip(), () => {});
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (error) {
    throw error instanceof StartupError
      ? error
      : new StartupError(
          `${file} is not a whole back-up, so nothing was restored: ${messageOf(error)}`,
        );
  } finally {
    input?.destroy();
  }
}
