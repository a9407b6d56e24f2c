import { works } from '../drawings/waterworks';
import {
  bell,
  floodlight,
  heater,
  siren,
  weekdays,
  type SampleSite,
} from './sampleSite';

export const waterworks: SampleSite = {
  folder: 'onprem',
  name: 'Waterworks',
  kind: 'on-premises',
  mainEntrance: 'Works entrance',
  hubs: [
    {
      name: 'Works hub',
      barriers: [
        {
          name: 'Works entrance',
          leavesSite: true,
          channel: 'entrance',
          type: 'barrier',
          lat: 51.3405,
          lng: 12.3701,
          night: { from: 'sunset', to: 'sunrise' },
          outputs: [floodlight, siren, bell],
          hardware: { sensors: { noise_db: 41, air_quality_index: 14 } },
        },
        {
          name: 'Reservoir gate',
          leavesSite: true,
          channel: 'reservoir',
          type: 'gate',
          lat: 51.3411,
          lng: 12.3714,
          outputs: [heater],
          hardware: { travelMs: 5000 },
        },
        {
          name: 'Pump house door',
          channel: 'pumps',
          type: 'door',
          lat: 51.3402,
          lng: 12.3712,
        },
        {
          name: 'Laboratory door',
          channel: 'laboratory',
          type: 'door',
          lat: 51.3398,
          lng: 12.3704,
        },
      ],
    },
  ],
  drawings: [
    {
      name: 'Works',
      svg: works,
      places: {
        'Works entrance': [0.1, 0.5],
        'Reservoir gate': [0.667, 0.367],
        'Pump house door': [0.583, 0.622],
        'Laboratory door': [0.275, 0.667],
      },
    },
  ],
  groups: [
    { name: 'Fence', barriers: ['Works entrance', 'Reservoir gate'] },
    { name: 'Buildings', barriers: ['Pump house door', 'Laboratory door'] },
  ],
  holders: [
    {
      holderName: 'Maintenance van',
      holderKind: 'vehicle',
      credentials: [{ method: 'plate', value: 'L-WW-210' }],
      targets: ['Fence'],
      visits: ['Works entrance', 'Works entrance', 'Reservoir gate'],
      visitsADay: 8,
    },
    {
      holderName: 'Duty engineer badge',
      holderKind: 'person',
      credentials: [{ method: 'rfid', value: '04E7C310' }],
      targets: ['Fence', 'Buildings'],
      visits: ['Pump house door', 'Laboratory door'],
      visitsADay: 10,
    },
    {
      holderName: 'Sample courier',
      holderKind: 'person',
      credentials: [{ method: 'pin', value: '730592' }],
      targets: ['Laboratory door'],
      weeklyWindows: weekdays('08:00', '17:00'),
      visits: ['Laboratory door'],
      visitsADay: 2,
    },
  ],
  recipients: [
    {
      channel: 'email',
      address: 'duty-engineer@example.org',
      severities: ['warning', 'critical'],
    },
  ],
};
