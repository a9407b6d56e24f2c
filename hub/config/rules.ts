import { MOST_HUB_OUTPUTS } from '../../domain/hubMessages';
import { MANUAL_EXIT } from '../../domain/outputs';
import { POINTS } from '../drivers';
import type { PointSchemas } from '../drivers/device';
import type { MqttSettings } from '../drivers/mqttSettings';
import type { ReaderSettings } from '../readers/settings';
import { check, type Path, type Problem } from './problem';
import type { ChannelSettings, HubFile, Point } from './schema';

const EXAMPLE = {
  key: 'paste-the-controller-key-here',
  secret: 'replace-with-a-long-random-secret',
};

interface PlacedPoint extends Point {
  kind: keyof PointSchemas;
  path: Path;
}

export function pointsOf(
  name: string,
  channel: ChannelSettings,
): PlacedPoint[] {
  const placed = (
    kind: PlacedPoint['kind'],
    heading: 'relays' | 'outputs' | 'inputs' | 'sensors',
  ): PlacedPoint[] =>
    Object.entries<Point>(channel[heading]).map(([key, point]) => ({
      ...point,
      kind,
      path: ['channels', name, heading, key],
    }));
  return [
    ...placed('relay', 'relays'),
    ...placed('relay', 'outputs'),
    ...placed('input', 'inputs'),
    ...placed('sensor', 'sensors'),
    ...(channel.position
      ? [
          {
            ...channel.position,
            kind: 'position',
            path: ['channels', name, 'position'],
          } as const,
        ]
      : []),
  ];
}

/** What is wrong between the parts of a file whose parts are each well formed. */
export function problemsOf(file: HubFile): Problem[] {
  const channels = Object.entries(file.channels);
  if (channels.length === 0)
    return [{ path: ['channels'], message: 'Describe at least one barrier' }];
  const relays = new Map<string, Path>();
  const secretIsPublic =
    file.hook?.secret === EXAMPLE.secret && file.key !== EXAMPLE.key;
  return [
    ...found(
      ['hook'],
      [
        [
          secretIsPublic,
          ['secret'],
          "Replace the example's secret with your own",
        ],
      ],
    ),
    ...Object.entries(file.devices).flatMap(([name, device]) =>
      device.driver === 'mqtt' ? brokerProblems(name, device) : [],
    ),
    ...channels.flatMap(([name, channel]) => [
      ...channelProblems(name, channel),
      ...pointsOf(name, channel).flatMap(point =>
        pointProblems(point, file, relays),
      ),
    ]),
    ...Object.entries(file.readers).flatMap(([name, reader]) =>
      readerProblems(name, reader, file),
    ),
  ];
}

function found(
  at: Path,
  rules: [broken: unknown, path: Path, message: string][],
): Problem[] {
  return rules.flatMap(([broken, path, message]) =>
    broken ? [{ path: [...at, ...path], message }] : [],
  );
}

function brokerProblems(
  name: string,
  { url, caFile }: MqttSettings,
): Problem[] {
  const { protocol, username, password } = new URL(url);
  return found(
    ['devices', name],
    [
      [
        caFile && protocol !== 'mqtts:',
        ['url'],
        'With a caFile use mqtts://, or nothing is encrypted',
      ],
      [
        username || password,
        ['url'],
        'Give "username" and "password" as settings of their own',
      ],
    ],
  );
}

function channelProblems(name: string, channel: ChannelSettings): Problem[] {
  const { relays, inputs, outputs, position, simulated } = channel;
  const isCommand = (point?: Point): boolean =>
    Boolean(point && 'on' in point.address && !('off' in point.address));
  return found(
    ['channels', name],
    [
      [
        simulated && pointsOf(name, channel).length > 0,
        ['simulated'],
        'Remove this line: the channel has real points',
      ],
      [
        !simulated && !relays.open && !relays.step && !relays.hold,
        ['relays'],
        'Give an open, step or hold relay',
      ],
      [
        relays.step && !inputs.closed && !position,
        ['relays', 'step'],
        'A step contact needs the "closed" input, or a pulse could close an open gate',
      ],
      [isCommand(relays.hold), ['relays', 'hold'], 'A hold relay needs "off"'],
      [
        isCommand(relays.inhibit),
        ['relays', 'inhibit'],
        'An inhibit relay needs "off"',
      ],
      [
        position && (inputs.opened || inputs.closed),
        ['position'],
        'Give a position or limit switches, not both',
      ],
      [
        MANUAL_EXIT in outputs,
        ['outputs', MANUAL_EXIT],
        'This name is reserved',
      ],
      [
        Object.keys(outputs).length > MOST_HUB_OUTPUTS,
        ['outputs'],
        `A channel has at most ${MOST_HUB_OUTPUTS} outputs`,
      ],
    ],
  );
}

function pointProblems(
  { device, address, kind, path }: PlacedPoint,
  file: HubFile,
  relays: Map<string, Path>,
): Problem[] {
  const driver = Object.hasOwn(file.devices, device)
    ? file.devices[device]?.driver
    : undefined;
  if (!driver)
    return [{ path: [...path, 'device'], message: 'No device has this name' }];
  const schema = POINTS[driver][kind];
  if (!schema)
    return [{ path, message: `The ${driver} driver gives no ${kind}` }];
  const { value, problems } = check(schema, address, path);
  if (kind !== 'relay' || problems.length > 0) return problems;

  const key =
    device +
    JSON.stringify(value, ['coil', 'register', 'switch', 'topic', 'on']);
  const other = relays.get(key);
  relays.set(key, other ?? path);
  return other
    ? [{ path, message: `This relay is already used by ${other.join('.')}` }]
    : [];
}

function readerProblems(
  name: string,
  reader: ReaderSettings,
  file: HubFile,
): Problem[] {
  const unmapped =
    'classReads' in reader &&
    reader.classReads.find(each => !reader.classes[each]);
  const byHook = ['http', 'dahua', 'phone'].includes(reader.source);
  const hearsOtherCameras =
    reader.source === 'dahua' &&
    Object.keys(reader.when).length === 0 &&
    Object.values(file.readers).some(
      other =>
        other !== reader &&
        other.source === 'dahua' &&
        other.path === reader.path,
    );
  return found(
    ['readers', name],
    [
      [
        !Object.hasOwn(file.channels, reader.channel),
        ['channel'],
        'No channel has this name',
      ],
      [
        'device' in reader && file.devices[reader.device]?.driver !== 'mqtt',
        ['device'],
        'No MQTT device has this name',
      ],
      [
        byHook && !file.hook,
        ['source'],
        'This reader needs the "hook" section',
      ],
      [
        hearsOtherCameras,
        ['path'],
        'Another Dahua camera has this path: give each its own, or its Picture.SnapInfo.DeviceID under "when"',
      ],
      [
        'format' in reader && reader.format === 'text' && reader.reverseBytes,
        ['reverseBytes'],
        'Text has no byte order: give the format too',
      ],
      [
        'format' in reader &&
          reader.format !== 'text' &&
          reader.method === 'pin',
        ['format'],
        'A PIN is text',
      ],
      [
        unmapped,
        ['classReads'],
        `Give the camera's word for ${unmapped} under "classes"`,
      ],
      [
        'method' in reader &&
          reader.method === 'vehicle_ai' &&
          !('fields' in reader && reader.fields.vehicleClass),
        ['method'],
        'This method needs fields.vehicleClass',
      ],
    ],
  );
}
