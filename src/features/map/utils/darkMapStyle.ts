import { palette } from '../../../shared/constants/theme';

interface StyleRule {
  featureType?: string;
  elementType?: string;
  stylers: Record<string, string>[];
}

const paint = (
  featureType: string,
  elementType: string,
  color: string,
): StyleRule => ({ featureType, elementType, stylers: [{ color }] });

/** Google's JSON map style, which the browser and both phones read alike. */
export const DARK_MAP_STYLE: StyleRule[] = [
  paint('all', 'geometry', palette.plan),
  paint('all', 'labels.text.fill', palette.textFaint),
  paint('all', 'labels.text.stroke', palette.plan),
  paint('landscape.man_made', 'geometry.stroke', palette.raised),
  paint('road', 'geometry', palette.line),
  paint('water', 'geometry', palette.raised),
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
];
