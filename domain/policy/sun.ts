import { getPosition, getTimes } from 'suncalc';
import { instantOnDay } from '../siteTime';
import { MINUTE } from '../time';

export interface Place {
  lat: number;
  lng: number;
}

/** In whole minutes. Beyond the polar circles a day can lack its sunrise or sunset. */
export interface SolarDay {
  sunrise: number | null;
  sunset: number | null;
  noon: number;
  /** The sun's lowest point before that noon. */
  midnight: number;
  upAtNoon: boolean;
}

function toMinute(date: Date): number {
  return Math.round(date.getTime() / MINUTE) * MINUTE;
}

export function solarDay(day: number, place: Place, zone: string): SolarDay {
  const { lat, lng } = place;
  const noon = new Date(instantOnDay(day, 12 * 60, zone));
  const { sunrise, sunset, solarNoon, nadir } = getTimes(noon, lat, lng);
  return {
    sunrise: sunrise && toMinute(sunrise),
    sunset: sunset && toMinute(sunset),
    noon: toMinute(solarNoon),
    midnight: toMinute(nadir),
    upAtNoon: getPosition(solarNoon, lat, lng).altitude > 0,
  };
}
