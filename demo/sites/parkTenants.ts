import {
  weekdays,
  type Holder,
  type SampleProfile,
  type Visitor,
} from './sampleSite';

export const parkProfiles: SampleProfile[] = [
  {
    name: 'Warehouse shifts',
    targets: ['Main entrance', 'Staff turnstile', 'Warehouse'],
    weeklyWindows: [
      ...weekdays('04:00', '23:00'),
      { day: 6, start: '05:00', end: '15:00' },
    ],
  },
  {
    name: 'Office hours',
    targets: ['Main entrance', 'Offices'],
    weeklyWindows: weekdays('06:00', '20:00'),
    onHolidays: false,
  },
  {
    name: 'Deliveries',
    targets: ['Lorry gate', 'Loading yard'],
    weeklyWindows: weekdays('05:00', '22:00'),
    onHolidays: false,
  },
  { name: 'Round the clock', targets: ['Perimeter', 'Offices', 'Warehouse'] },
  {
    name: 'Reception',
    targets: ['Main entrance', 'Visitor car park', 'Reception door'],
  },
];

const WAREHOUSE = ['Staff turnstile', 'Dock turnstile', 'Warehouse door'];
const OFFICES = ['Staff turnstile', 'Reception door'];
const YARD = ['Lorry gate', 'Loading yard'];

/** `code` makes each team's tags, plates and staff numbers its own. */
const TEAMS = [
  {
    company: 'Cold store',
    unit: 'badge',
    count: 90,
    code: 'CA',
    profile: 'Warehouse shifts',
    visits: WAREHOUSE,
  },
  {
    company: 'Cold store',
    unit: 'lorry',
    count: 14,
    code: 'CB',
    profile: 'Deliveries',
    visits: YARD,
  },
  {
    company: 'Freight office',
    unit: 'badge',
    count: 55,
    code: 'FA',
    profile: 'Office hours',
    visits: OFFICES,
  },
  {
    company: 'Parcel depot',
    unit: 'badge',
    count: 60,
    code: 'DA',
    profile: 'Warehouse shifts',
    visits: WAREHOUSE,
  },
  {
    company: 'Parcel depot',
    unit: 'van',
    count: 36,
    code: 'DB',
    profile: 'Deliveries',
    visits: YARD,
  },
  {
    company: 'Temp agency',
    unit: 'badge',
    count: 30,
    code: 'EA',
    profile: 'Warehouse shifts',
    visits: WAREHOUSE,
    temporary: true,
  },
  {
    company: 'Workshop',
    unit: 'badge',
    count: 18,
    code: 'BA',
    profile: 'Round the clock',
    visits: OFFICES,
  },
];

export const parkTenants: Holder[] = TEAMS.flatMap(
  ({ company, unit, count, code, profile, visits, temporary }) =>
    Array.from({ length: count }, (_, index): Holder => {
      const number = String(index + 1).padStart(3, '0');
      const isPerson = unit === 'badge';
      return {
        holderName: `${company} ${unit} ${number}`,
        holderKind: isPerson ? 'person' : 'vehicle',
        company,
        externalId: `${code}-${number}`,
        credentials: [
          isPerson
            ? { method: 'rfid', value: `04${code}7${number}` }
            : { method: 'plate', value: `HH-${code}-${index + 101}` },
        ],
        targets: [],
        profiles: [profile],
        // Some have ended, and some end soon.
        to: temporary ? index * 2 - 5 : undefined,
        unlisted: index > 0,
        visits,
        visitsADay: 0.12,
      };
    }),
);

const AT_RECEPTION = { profile: 'Reception', barrier: 'Main entrance' };

export const parkVisitors: Visitor[] = [
  {
    ...AT_RECEPTION,
    name: 'Lift inspection',
    host: 'Site office',
    from: -2,
    hours: 6,
    arrived: true,
  },
  {
    ...AT_RECEPTION,
    name: 'Forklift service',
    host: 'Workshop',
    plate: 'WL-FS-77',
    from: -1,
    hours: 5,
    arrived: true,
  },
  {
    ...AT_RECEPTION,
    name: 'Customs audit',
    host: 'Freight office',
    from: 0,
    hours: 4,
    maxEntries: 3,
  },
  {
    ...AT_RECEPTION,
    name: 'Refrigeration engineer',
    host: 'Cold store',
    plate: 'SE-KT-310',
    from: 1,
    hours: 3,
  },
  {
    ...AT_RECEPTION,
    name: 'Fire safety survey',
    host: 'Site office',
    from: 24,
    hours: 8,
  },
];
