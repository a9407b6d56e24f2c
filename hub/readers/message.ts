import { XMLParser } from 'fast-xml-parser';
import { textAt, valueAt } from '../fieldPath';
import type { ReaderOf, TagFormat } from './settings';
import {
  classOf,
  isByCamera,
  plateOf,
  Unreadable,
  type Sighting,
} from './sighting';
import { stampOf, type Stamp } from './stamp';
import { decodeTag } from './tagFormat';

const LONGEST_VALUE = 256;
const MOST_VEHICLES = 8;

const xml = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
});

/** What came over HTTP or MQTT: query and form fields, and the texts of the body or of its parts. */
export interface Message {
  fields: Record<string, string>;
  texts: string[];
  /** The largest picture among its parts: the others are cut-outs of the plate. */
  picture?: Buffer;
}

type MessageReader = ReaderOf<'http' | 'dahua' | 'mqtt'>;

export function isDocument(text: string): boolean {
  return /^\s*[<{[]/.test(text);
}

export function sightingsIn(
  message: Message,
  reader: MessageReader,
): Sighting[] {
  const { fields, when, unless } = reader;
  const structured = Object.keys({ ...fields, ...when, ...unless }).length > 0;
  const document = structured ? documentOf(message) : {};
  const holds = ([path, words]: [string, string[]]): boolean =>
    words.includes(textAt(document, path) ?? '');
  if (!Object.entries(when).every(holds) || Object.entries(unless).some(holds))
    return [];

  const list = [...(fields.value ?? []), ...(fields.vehicleClass ?? [])].find(
    path => path.includes('.*'),
  );
  const items = list
    ? valueAt(document, list.slice(0, list.indexOf('.*')))
    : [document];
  if (!Array.isArray(items)) throw new Unreadable(`it has no list for ${list}`);
  return items.slice(0, MOST_VEHICLES).flatMap((_, index) => {
    const field = (paths: string[] = []): string | undefined =>
      paths.map(path => textAt(document, path, index)).find(Boolean);
    const value = valueOf(
      fields.value
        ? field(fields.value)
        : (message.fields.value ?? message.texts[0]?.trim()),
      reader,
    );
    const vehicleClass = classOf(field(fields.vehicleClass), reader.classes);
    const rated = reader.method === 'vehicle_ai' ? vehicleClass : value;
    const doubted =
      isByCamera(reader.method) &&
      rated &&
      fields.confidence &&
      !isConfident(field(fields.confidence), reader);
    const seen = {
      value: doubted ? null : value,
      vehicleClass: doubted && !value ? undefined : vehicleClass,
    };
    // A heartbeat, or a frame with no vehicle in it.
    if (!seen.value && !seen.vehicleClass) return [];
    return {
      method: reader.method,
      ...seen,
      id: field(fields.id)?.slice(0, LONGEST_VALUE),
      time: fields.time && timeOf(field(fields.time)),
    };
  });
}

export function timeOf(text: string | undefined): Stamp {
  const stamp = stampOf(text);
  if (!stamp) throw new Unreadable('its time is missing or unreadable');
  return stamp;
}

/** Milesight models that do not rate their readings send "-", having applied their own threshold. */
function isConfident(text: string | undefined, reader: MessageReader): boolean {
  if (text === '-') return true;
  const confidence = Number(text?.replace(/%$/, ''));
  if (Number.isNaN(confidence))
    throw new Unreadable('its confidence is missing or unreadable');
  const scale = text?.endsWith('%') ? 100 : reader.confidenceScale;
  return confidence / scale >= reader.minConfidence;
}

export function valueOf(
  raw: string | undefined,
  reader: TagFormat & Pick<MessageReader, 'method'>,
): string | null {
  if (reader.method === 'vehicle_ai') return null;
  if (raw && raw.length > LONGEST_VALUE)
    throw new Unreadable('its value is too long');
  if (reader.method === 'anpr') return plateOf(raw);
  if (!raw) throw new Unreadable('it has no value');
  return decodeTag(raw, reader);
}

/** Several readers may share a message, and its pictures make it costly to parse. */
const documents = new WeakMap<Message, object>();

/** Cameras name the part that holds the event as they like, so it is found by how it starts. */
export function documentOf(message: Message): object {
  const text = message.texts.find(isDocument)?.trim();
  if (!text) return message.fields;
  try {
    const document = documents.get(message) ?? {
      ...message.fields,
      ...(text.startsWith('<') ? parseXml(text) : (JSON.parse(text) as object)),
    };
    documents.set(message, document);
    return document;
  } catch {
    throw new Unreadable('it is not well-formed JSON or XML');
  }
}

/** Not validated, since Hikvision leaves the "&" in a camera's name as it is. It must still be whole. */
function parseXml(text: string): object {
  const document = xml.parse(text) as Record<string, unknown>;
  const root = Object.keys(document).at(-1) ?? '';
  if (!text.endsWith(`${root}>`) && document[root] !== '')
    throw new Error('cut short');
  return document;
}
