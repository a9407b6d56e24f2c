import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  between,
  fitting,
  isInClear,
  toScreen,
  toWorld,
  viewOf,
  zoomedAt,
} from '../../src/features/map/utils/camera';
import { clusterState } from '../../src/features/map/utils/clusterState';
import { filtered } from '../../src/features/map/utils/filters';
import { marksOf, revealing } from '../../src/features/map/utils/framing';
import { labelBox } from '../../src/features/map/utils/labels';
import { layOut, SPREAD_ZOOM } from '../../src/features/map/utils/marks';
import { contains } from '../../src/features/map/utils/occupancy';
import {
  project,
  unproject,
  worldPixels,
} from '../../src/features/map/utils/projection';
import { scaleOf } from '../../src/features/map/utils/scaleBar';

const seeded = { seed: 7, numRuns: 60 };
const phone = { width: 390, height: 844 };
const insets = { top: 156, right: 104, bottom: 136, left: 56 };

/** A barrier so many metres east and north of a depot's main gate. */
const at = (id: string, east: number, north: number) => ({
  id,
  name: id,
  lat: 53.54 + north / 111_320,
  lng: 9.98 + east / (111_320 * Math.cos((53.54 * Math.PI) / 180)),
});
const metres = fc.integer({ min: -400, max: 400 });
const sites = fc
  .array(fc.tuple(metres, metres), { minLength: 1, maxLength: 60 })
  .map(spots =>
    spots.map(([east, north], index) => at(`Gate ${index}`, east, north)),
  );

function closestPixels(marks: { x: number; y: number }[], zoom: number) {
  const gaps = marks.flatMap((a, index) =>
    marks.slice(index + 1).map(b => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  return Math.min(...gaps) * worldPixels(zoom);
}

describe('the plan', () => {
  test("places Chicago where Google's tile scheme does", () => {
    const { x, y } = project({ lat: 41.85, lng: -87.65 });
    expect(x * 256).toBeCloseTo(65.6711, 3);
    expect(y * 256).toBeCloseTo(95.1749, 3);
  });

  test('a tapped place gives back its coordinates', () => {
    const place = fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(place, spot => {
        const camera = { ...project(spot), zoom: 18 };
        const back = unproject(
          toWorld(toScreen(project(spot), camera, phone), camera, phone),
        );
        expect(back.lat).toBeCloseTo(spot.lat, 7);
        expect(back.lng).toBeCloseTo(spot.lng, 7);
      }),
      seeded,
    );
  });

  test('fit to site leaves no barrier under a control', () => {
    fc.assert(
      fc.property(sites, site => {
        const camera = fitting(site.map(project), phone, insets);
        expect(
          site.filter(
            place =>
              !isInClear(
                toScreen(project(place), camera, phone),
                phone,
                insets,
              ),
          ),
        ).toEqual([]);
      }),
      seeded,
    );
  });

  test('zooming keeps the spot under the pointer, all the way there', () => {
    const from = { ...project(at('gate', 0, 0)), zoom: 15 };
    const pointer = { x: 60, y: 700 };
    const to = zoomedAt(pointer, 3, from, phone);
    for (const share of [0.25, 0.5, 1]) {
      const pixel = toScreen(
        toWorld(pointer, from, phone),
        between(from, to, share),
        phone,
      );
      expect(pixel.x).toBeCloseTo(pointer.x, 2);
      expect(pixel.y).toBeCloseTo(pointer.y, 2);
    }
  });

  test('the scale bar is as long as the distance that it names', () => {
    const camera = { ...project(at('gate', 0, 0)), zoom: 17.3 };
    const scale = scaleOf(camera);
    const far = toScreen(project(at('far', scale.metres, 0)), camera, phone);
    expect(far.x - phone.width / 2).toBeCloseTo(scale.pixels, 1);
  });
});

describe('pins and clusters', () => {
  test('every barrier is in exactly one mark, at any zoom', () => {
    fc.assert(
      fc.property(
        sites,
        fc.double({ min: 2, max: 21, noNaN: true }),
        (site, zoom) => {
          const shown = layOut(site, zoom).flatMap(mark =>
            mark.members.map(({ id }) => id),
          );
          expect(shown.sort()).toEqual(site.map(({ id }) => id).sort());
        },
      ),
      seeded,
    );
  });

  test('a view of a large site shows the marks that laying out all of it would', () => {
    const site = Array.from({ length: 1500 }, (_, index) =>
      at(
        `Gate ${index}`,
        ((index * 0.56984) % 1) * 2500,
        ((index * 0.754877) % 1) * 2000,
      ),
    );
    const marksInView = marksOf(site);
    for (const zoom of [15, 17, 18, 19]) {
      const all = layOut(site, zoom);
      for (const place of site.slice(0, 12)) {
        const camera = { ...project(place), zoom };
        const view = viewOf(camera, phone, 0);
        const seen = (marks: typeof all) =>
          marks
            .filter(mark => contains(view, mark))
            .map(({ members, label }) => ({ members, label }));
        expect(seen(all)).not.toEqual([]);
        expect(seen(marksInView(camera, phone))).toEqual(seen(all));
      }
    }
  });

  test('entry and exit lanes 4 m apart can each be tapped with the whole site in view', () => {
    const site = [
      at('Entry', 0, 0),
      at('Exit', 4, 0),
      at('Far gate', 300, 400),
    ];
    const camera = fitting(site.map(project), phone, insets);
    const marks = marksOf(site)(camera, phone);
    expect(marks.map(mark => mark.label !== null)).toEqual([true, true, true]);
    expect(closestPixels(marks, camera.zoom)).toBeGreaterThan(44);
  });

  test('nine turnstiles saved with one position come apart', () => {
    const site = Array.from({ length: 9 }, (_, index) =>
      at(`Turnstile ${index}`, 0, 0),
    );
    expect(layOut(site, 17)).toHaveLength(1);
    const marks = layOut(site, SPREAD_ZOOM);
    expect(marks).toHaveLength(9);
    expect(closestPixels(marks, SPREAD_ZOOM)).toBeGreaterThan(44);
  });

  test('a name that would cover its neighbour wraps or moves to a free side', () => {
    const site = [
      at('Goods inward, north lane', 0, 0),
      at('Goods inward, south lane', 22, 0),
    ];
    expect(layOut(site, 18).map(mark => mark.label?.side)).toEqual([
      'below',
      'above',
    ]);
  });

  test('a name never stands just under another pin, whose name it would seem to be', () => {
    const site = [
      at('Loading yard', 0, 0),
      at('Warehouse door', 8, -24),
      at('Bollard', 8, -44),
    ];
    expect(layOut(site, 18)[1]?.label?.side).not.toBe('above');
  });

  test('no name covers a pin or another name', () => {
    fc.assert(
      fc.property(sites, fc.integer({ min: 15, max: 19 }), (site, zoom) => {
        const scale = worldPixels(zoom);
        const marks = layOut(site, zoom).map(mark => ({
          ...mark,
          x: mark.x * scale,
          y: mark.y * scale,
        }));
        const pins = marks.map(({ x, y }) => ({
          left: x - 20,
          right: x + 20,
          top: y - 20,
          bottom: y + 20,
        }));
        const names = marks.flatMap(mark =>
          mark.label ? labelBox(mark.members[0]!.name, mark.label, mark) : [],
        );
        for (const a of names) {
          expect(
            [...pins, ...names].filter(
              b =>
                a !== b &&
                a.left < b.right &&
                b.left < a.right &&
                a.top < b.bottom &&
                b.top < a.bottom,
            ),
          ).toEqual([]);
        }
      }),
      seeded,
    );
  });

  test('a selected barrier ends with a pin of its own, clear of the sheet', () => {
    const underSheet = { ...insets, bottom: 610 };
    fc.assert(
      fc.property(sites, site => {
        const marksInView = marksOf(site);
        const camera = revealing(
          site[0]!,
          marksInView,
          fitting(site.map(project), phone, insets),
          phone,
          underSheet,
        );
        const mark = marksInView(camera, phone).find(({ members }) =>
          members.some(({ id }) => id === 'Gate 0'),
        )!;
        expect(mark.members).toHaveLength(1);
        expect(
          isInClear(toScreen(mark, camera, phone), phone, underSheet),
        ).toBe(true);
      }),
      seeded,
    );
  });

  test('a cluster counts the members that are open under a lock', () => {
    const members = [
      { state: 'locked', lock: 'locked', position: 'open' },
      { state: 'emergency_locked', lock: 'emergency', position: 'closing' },
      { state: 'emergency_locked', lock: 'emergency', position: 'closed' },
      { state: 'offline', lock: 'locked', position: 'open' },
      { state: 'open', lock: 'none', position: 'open' },
    ] as const;
    expect(
      clusterState(members.map(each => ({ ...each, exitWaitingSince: null }))),
    ).toMatchObject({ worst: 'emergency_locked', stillOpen: 2 });
  });

  test('one fault among many closed and open barriers colours their cluster', () => {
    const member = (
      state: 'open' | 'closed' | 'fault' | 'offline',
      lock: 'none' | 'emergency' = 'none',
    ) => ({ state, lock, exitWaitingSince: null });
    expect(
      clusterState([
        member('open'),
        member('fault'),
        member('closed'),
        member('open'),
      ]),
    ).toMatchObject({ worst: 'fault', count: 1, emergency: false });
    expect(
      clusterState([member('closed'), member('offline', 'emergency')]),
    ).toMatchObject({ worst: 'offline', emergency: true });
  });
});

test('search finds "Tor Süd" by any of its words, with or without the umlaut', () => {
  const site = ['Tor Süd', 'Tor Nord'].map(name => ({
    ...at(name, 0, 0),
    type: 'gate' as const,
    groupIds: [],
  }));
  for (const query of ['süd', 'SUD', ' süd  tor ', 'Su\u0308d']) {
    expect(filtered(site, { query }).map(({ name }) => name)).toEqual([
      'Tor Süd',
    ]);
  }
  expect(filtered(site, { query: 'tor', type: 'door' })).toEqual([]);
});
