import Supercluster from 'supercluster';
import { LABEL_SPOTS, labelBox, PIN, roomFor, type LabelSpot } from './labels';
import { contains, Occupancy, type Box } from './occupancy';
import {
  project,
  worldPixels,
  TILE,
  type Coordinates,
  type Point,
} from './projection';

export interface Place extends Coordinates {
  id: string;
  name: string;
}

/** One barrier's pin, or a cluster when it has several members. */
export interface Mark extends Point {
  key: string;
  members: readonly Place[];
  /** Null where its name would cover a neighbour on every side. */
  label: LabelSpot | null;
}

/** From this zoom on there are no clusters, so that every barrier can be reached. */
export const SPREAD_ZOOM = 20;
const CLUSTER_RADIUS = 52;
/** A large site seen from afar gets fewer, larger clusters: hundreds can be neither read nor drawn in a frame. */
export const CROWD = { places: 150, belowZoom: 18, radius: 104 };
/** Lanes of one entrance are shown side by side as soon as a site fills the view. */
const LANES = { zoom: 14, most: 4 };
const CELL = { width: 108, height: 68 };
const EVERYWHERE: Box = {
  left: -Infinity,
  top: -Infinity,
  right: Infinity,
  bottom: Infinity,
};

/** Marks regroup in steps while the zoom glides, and a large site's less often. */
export function layoutZoom(places: readonly Place[], zoom: number): number {
  const steps = places.length > CROWD.places ? 2 : 8;
  return Math.floor(zoom * steps) / steps;
}

export function markOf(members: readonly Place[], point: Point): Mark {
  // A cluster that gains or loses members is a new mark.
  const key = `${members[0]?.id} ${members.length}`;
  return { key, members, ...point, label: null };
}

function clustered(
  places: readonly Place[],
  zoom: number,
  radius: number,
): Mark[] {
  // One level with a scaled radius clusters at a fractional zoom.
  const level = Math.floor(zoom);
  const index = new Supercluster<{ place: Place }>({
    minZoom: level,
    maxZoom: level,
    extent: TILE,
    radius: radius / 2 ** (zoom - level),
  }).load(
    places.map(place => ({
      type: 'Feature',
      properties: { place },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  );
  // The keyboard reaches pins in the order of the list, and a cluster keeps its key.
  const order = new Map<Place | undefined, number>(
    places.map((place, position) => [place, position]),
  );
  const rank = (place?: Place): number => order.get(place) ?? 0;
  const marks = index.getClusters([-180, -90, 180, 90], level).map(feature => {
    const [lng = 0, lat = 0] = feature.geometry.coordinates;
    const members =
      'place' in feature.properties
        ? [feature.properties.place as Place]
        : index
            .getLeaves(feature.properties.cluster_id, Infinity)
            .map(leaf => leaf.properties.place)
            .sort((a, b) => rank(a) - rank(b));
    return markOf(members, project({ lat, lng }));
  });
  return marks.sort((a, b) => rank(a.members[0]) - rank(b.members[0]));
}

/** A cluster's members in rows around it, north to south and west to east. */
function spread(cluster: Mark, scale: number): Mark[] {
  const count = cluster.members.length;
  const columns = Math.round(Math.sqrt(count));
  const rows = Math.ceil(count / columns);
  const fromNorth = [...cluster.members].sort((a, b) => b.lat - a.lat);
  return Array.from({ length: rows }, (_, row) =>
    fromNorth
      .slice(row * columns, (row + 1) * columns)
      .sort((a, b) => a.lng - b.lng)
      .map((place, column, { length }) =>
        markOf([place], {
          x: cluster.x + ((column - (length - 1) / 2) * CELL.width) / scale,
          y: cluster.y + ((row - (rows - 1) / 2) * CELL.height) / scale,
        }),
      ),
  ).flat();
}

function pinBox(mark: Mark, scale: number): Box {
  const left = mark.x * scale - PIN / 2;
  const top = mark.y * scale - PIN / 2;
  return { left, top, right: left + PIN, bottom: top + PIN };
}

/** Every pin tries the best spot before any takes a worse one. */
function placeLabels(
  marks: readonly Mark[],
  scale: number,
  middle: number,
): void {
  const drawn = new Occupancy<Mark>();
  for (const mark of marks) drawn.take(pinBox(mark, scale), mark);
  for (const spot of LABEL_SPOTS) {
    for (const mark of marks) {
      const [place] = mark.members;
      if (mark.label || !place || mark.members.length > 1) continue;
      // A name that points away from the site would be cut off by the screen's edge.
      if (spot.side === (mark.x < middle ? 'left' : 'right')) continue;
      const pin = { x: mark.x * scale, y: mark.y * scale };
      const box = labelBox(place.name, spot, pin);
      if (!drawn.isFree(roomFor(box, spot), mark)) continue;
      drawn.take(box, mark);
      mark.label = spot;
    }
  }
}

/** The pins and clusters for the places in a part of the world. Barrier state plays no part in it. */
export function layOut(
  places: readonly Place[],
  zoom: number,
  area = EVERYWHERE,
): Mark[] {
  const scale = worldPixels(zoom);
  const crowded = places.length > CROWD.places && zoom < CROWD.belowZoom;
  const clusters = clustered(
    places.filter(place => contains(area, project(place))),
    Math.min(zoom, SPREAD_ZOOM),
    crowded ? CROWD.radius : CLUSTER_RADIUS,
  );
  const taken = new Occupancy<Mark>();
  for (const mark of clusters) taken.take(pinBox(mark, scale), mark);

  const marks = clusters.flatMap(mark => {
    const count = mark.members.length;
    const must = zoom >= SPREAD_ZOOM;
    const may = !crowded && zoom >= LANES.zoom && count <= LANES.most;
    if (count === 1 || !(must || may)) return mark;
    const pins = spread(mark, scale);
    const boxes = pins.map(pin => pinBox(pin, scale));
    if (!must && !boxes.every(box => taken.isFree(box, mark))) return mark;
    for (const box of boxes) taken.take(box, mark);
    return pins;
  });

  const lng = places.reduce((sum, place) => sum + place.lng, 0) / places.length;
  placeLabels(marks, scale, project({ lat: 0, lng }).x);
  return marks;
}
