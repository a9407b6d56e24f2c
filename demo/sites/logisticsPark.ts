import { grounds, officeFloor } from '../drawings/logisticsPark';
import {
  bell,
  floodlight,
  heater,
  siren,
  TIMEZONE,
  weekdays,
  type SampleSite,
} from './sampleSite';
import { parkHolders } from './parkHolders';
import { parkProfiles, parkTenants, parkVisitors } from './parkTenants';

const dusk = { from: 'sunset', to: 'sunrise' };

export const logisticsPark: SampleSite = {
  folder: 'cloud',
  name: 'Logistics Park',
  kind: 'cloud',
  mainEntrance: 'Main entrance',
  schedules: [
    {
      name: 'Visiting hours',
      timezone: TIMEZONE,
      windows: weekdays('07:00', '18:00').map(window => ({
        ...window,
        mode: 'permanently_open',
      })),
      exceptions: [],
      holidayMode: 'normally_closed',
    },
    {
      name: 'Warehouse at night',
      timezone: TIMEZONE,
      windows: weekdays('20:00', '05:00').map(window => ({
        ...window,
        mode: 'access_only',
      })),
      exceptions: [],
    },
  ],
  hubs: [
    {
      name: 'Gatehouse hub',
      barriers: [
        {
          name: 'North gate',
          camera: true,
          channel: 'north',
          leavesSite: true,
          type: 'barrier',
          lat: 53.52215,
          lng: 9.98205,
          night: dusk,
          outputs: [floodlight, siren, heater, bell],
          hardware: { sensors: { noise_db: 54, air_quality_index: 28 } },
        },
        {
          name: 'Main entrance',
          camera: true,
          channel: 'main',
          leavesSite: true,
          type: 'barrier',
          lat: 53.52125,
          lng: 9.98035,
          night: dusk,
          outputs: [floodlight],
          hardware: { sensors: { noise_db: 61, air_quality_index: 37 } },
        },
        {
          name: 'Lorry gate',
          camera: true,
          channel: 'lorries',
          leavesSite: true,
          type: 'gate',
          lat: 53.52195,
          lng: 9.98405,
          night: dusk,
          outputs: [floodlight, heater],
          hardware: { travelMs: 6000, sensors: { noise_db: 66 } },
        },
        {
          name: 'South gate',
          channel: 'south',
          leavesSite: true,
          type: 'gate',
          lat: 53.51965,
          lng: 9.98255,
          night: { from: '22:00', to: '06:00', manualExit: true },
          outputs: [floodlight, siren],
          hardware: { travelMs: 4000 },
        },
        {
          name: 'Fire lane bollard',
          channel: 'fire-lane',
          leavesSite: true,
          type: 'bollard',
          lat: 53.51995,
          lng: 9.98435,
          hardware: { travelMs: 3000 },
        },
      ],
    },
    {
      name: 'Office hub',
      barriers: [
        {
          name: 'Visitor car park',
          camera: true,
          channel: 'visitors',
          type: 'barrier',
          lat: 53.52025,
          lng: 9.98045,
          schedule: 'Visiting hours',
        },
        {
          name: 'Forecourt bollard',
          channel: 'forecourt',
          type: 'bollard',
          lat: 53.52075,
          lng: 9.98135,
          hardware: { travelMs: 3000 },
        },
        {
          name: 'Reception door',
          channel: 'reception',
          type: 'door',
          lat: 53.52145,
          lng: 9.98175,
          outputs: [bell],
        },
        {
          name: 'Staff turnstile',
          channel: 'staff',
          type: 'turnstile',
          lat: 53.52085,
          lng: 9.98255,
        },
      ],
    },
    {
      name: 'Warehouse hub',
      barriers: [
        {
          name: 'Loading yard',
          camera: true,
          channel: 'yard',
          type: 'barrier',
          lat: 53.52135,
          lng: 9.98335,
          night: dusk,
          outputs: [floodlight],
        },
        {
          name: 'Warehouse door',
          channel: 'warehouse',
          type: 'door',
          lat: 53.52075,
          lng: 9.98405,
        },
        {
          name: 'Dock turnstile',
          channel: 'dock',
          type: 'turnstile',
          lat: 53.52025,
          lng: 9.98325,
        },
      ],
    },
  ],
  drawings: [
    {
      name: 'Grounds',
      svg: grounds,
      places: {
        'North gate': [0.492, 0.15],
        'Main entrance': [0.1, 0.5],
        'Lorry gate': [0.8, 0.15],
        'South gate': [0.492, 0.88],
        'Fire lane bollard': [0.908, 0.69],
        'Visitor car park': [0.275, 0.59],
        'Forecourt bollard': [0.292, 0.44],
        'Loading yard': [0.567, 0.345],
        'Warehouse door': [0.55, 0.545],
        'Dock turnstile': [0.7, 0.635],
      },
    },
    {
      name: 'Offices',
      svg: officeFloor,
      places: {
        'Reception door': [0.458, 0.866],
        'Staff turnstile': [0.458, 0.524],
      },
    },
  ],
  groups: [
    {
      name: 'Perimeter',
      barriers: [
        'North gate',
        'Main entrance',
        'Lorry gate',
        'South gate',
        'Fire lane bollard',
      ],
    },
    {
      name: 'Offices',
      barriers: [
        'Visitor car park',
        'Forecourt bollard',
        'Reception door',
        'Staff turnstile',
      ],
    },
    {
      name: 'Warehouse',
      barriers: ['Loading yard', 'Warehouse door', 'Dock turnstile'],
      schedule: 'Warehouse at night',
    },
  ],
  holders: [...parkHolders, ...parkTenants],
  profiles: parkProfiles,
  visitors: parkVisitors,
  blocks: [
    {
      method: 'plate',
      value: 'OD-SP-660',
      reason: 'Banned after ramming the loading yard barrier',
    },
  ],
  holidayRegion: 'HH',
  recipients: [
    {
      channel: 'email',
      address: 'control-room@example.org',
      severities: ['info', 'warning', 'critical'],
    },
    { channel: 'sms', address: '+491713920001', severities: ['critical'] },
    {
      channel: 'email',
      address: 'gate-service@example.com',
      severities: ['warning', 'critical'],
      isServiceProvider: true,
    },
  ],
};
