import { weekdays, type Holder } from './sampleSite';

// Phone numbers are from the ranges that Germany reserves for fiction.

const vans = [1, 2, 3, 4].map((number): Holder => ({
  holderName: `Delivery van ${number}`,
  holderKind: 'vehicle',
  vehicleClass: 'van',
  credentials: [{ method: 'plate', value: `HH-LP-${400 + number}` }],
  targets: ['Perimeter', 'Loading yard'],
  visits: ['Main entrance', 'Main entrance', 'North gate', 'Loading yard'],
  visitsADay: 7,
}));

const badges = ['Early shift', 'Late shift', 'Dispatch office'].map(
  (team, index): Holder => ({
    holderName: `${team} badge`,
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: `04A1B2C${index + 1}` }],
    targets: ['Perimeter', 'Offices', 'Warehouse'],
    visits: [
      'Staff turnstile',
      'Staff turnstile',
      'Dock turnstile',
      'Warehouse door',
      'Reception door',
    ],
    visitsADay: 12,
  }),
);

export const parkHolders: Holder[] = [
  ...vans,
  ...badges,
  {
    holderName: 'Container lorry 12',
    holderKind: 'vehicle',
    credentials: [
      { method: 'plate', value: 'HB-CT-1200' },
      { method: 'remote', value: 'R-1200' },
    ],
    targets: ['Lorry gate', 'Loading yard'],
    visits: [
      'Lorry gate',
      'Lorry gate',
      'Lorry gate',
      'Loading yard',
      'Loading yard',
      'South gate',
    ],
    visitsADay: 10,
  },
  {
    holderName: 'Cleaning crew',
    holderKind: 'person',
    credentials: [{ method: 'pin', value: '482113' }],
    targets: ['Offices'],
    weeklyWindows: weekdays('06:00', '16:00'),
    visits: ['Reception door'],
    visitsADay: 4,
  },
  {
    holderName: 'On-call technician',
    holderKind: 'person',
    credentials: [
      { method: 'phone', value: '+491713920042' },
      { method: 'keyswitch', value: 'KEY-7' },
    ],
    targets: ['Perimeter', 'Offices', 'Warehouse'],
    visits: ['South gate', 'Forecourt bollard', 'Fire lane bollard'],
    visitsADay: 3,
  },
  {
    holderName: 'Roofing contractor',
    holderKind: 'person',
    credentials: [
      { method: 'qr', value: 'demo-pass-for-the-roofing-contractor' },
    ],
    targets: ['Main entrance', 'Visitor car park'],
    from: -12,
    to: 9,
    visits: ['Main entrance'],
    visitsADay: 2,
  },
  {
    holderName: 'Shuttle buses',
    holderKind: 'vehicle',
    credentials: [],
    vehicleClass: 'bus',
    anyOfClass: true,
    targets: ['Main entrance'],
    visits: ['Main entrance'],
    visitsADay: 5,
  },
  {
    holderName: 'Hire car',
    holderKind: 'vehicle',
    credentials: [{ method: 'plate', value: 'M-RC-8841' }],
    targets: ['Perimeter'],
    to: -4,
    visits: ['North gate'],
    visitsADay: 1,
  },
  {
    holderName: 'Tipper lorry',
    holderKind: 'vehicle',
    credentials: [{ method: 'plate', value: 'OD-SP-660' }],
    targets: [],
    profiles: ['Deliveries'],
    visits: ['Lorry gate'],
    visitsADay: 0,
  },
  {
    holderName: 'Lost badge',
    holderKind: 'person',
    credentials: [{ method: 'rfid', value: '04DD0F19' }],
    targets: ['Offices'],
    revoked: true,
    visits: ['Staff turnstile'],
    visitsADay: 0.4,
  },
];
