import { XMLParser } from 'fast-xml-parser';
import { textAt, valueAt } from '../fieldPath';
import type { ReaderOf } from './settings';
import {
  classOf,
  plateOf,
  timeOf,
  Unreadable,
  type Sighting,
} from './sighting';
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
}

type MessageReader = ReaderOf<'http' | 'mqtt'>;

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
  return items.slice(0, MOST_VEHICLES).map((_, index) => {
    const field = (paths: string[] = []): string | undefined =>
      paths.map(path => textAt(document, path, index)).find(Boolean);
    const raw = fields.value
      ? field(fields.value)
      : (message.fields.value ?? message.texts[0]?.trim());
    const confident =
      !fields.confidence ||
      Number(field(fields.confidence)) / reader.confidenceScale >=
        reader.minConfidence;
    const sure = confident || reader.method !== 'vehicle_ai';
    return {
      method: reader.method,
      value: valueOf(raw, reader, confident),
      vehicleClass: sure
        ? classOf(field(fields.vehicleClass), reader.classes)
        : undefined,
      id: field(fields.id)?.slice(0, LONGEST_VALUE),
      time: fields.time && timeOf(field(fields.time)),
    };
  });
}

function valueOf(
  raw: string | undefined,
  reader: MessageReader,
  confident: boolean,
): string | null {
  if (reader.method === 'vehicle_ai') return null;
  if (raw && raw.length > LONGEST_VALUE)
    throw new Unreadable('its value is too long');
  if (reader.method === 'anpr') return confident ? plateOf(raw) : null;
  if (!raw) throw new Unreadable('it has no value');
  return decodeTag(raw, reader);
}

/** Cameras name the part that holds the event as they like, so it is found by how it starts. */
function documentOf({ fields, texts }: Message): unknown {
  const text = texts.find(isDocument)?.trim();
  if (!text) return fields;
  try {
    return {
      ...fields,
      ...(text.startsWith('<') ? xml.parse(text, true) : JSON.parse(text)),
    };
  } catch {
    throw new Unreadable('it is not well-formed JSON or XML');
  }
}
