import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '../../map';

const createColorRule = (featureType: string, elementType: string, color: string) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const createHidingRule = (featureType: string, elementType: string) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** A later rule overrides an earlier one. */
export function createMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.land),
    // Buildings share this feature type with built-up ground, so only their outlines are coloured.
    createColorRule('landscape.man_made', 'geometry.stroke', colors.building),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('water', 'geometry', colors.water),
    createColorRule('road', 'geometry.fill', colors.road),
    createColorRule('road', 'geometry.stroke', colors.building),
    createColorRule('transit.line', 'geometry', colors.building),
    // Google's places cannot be opened in the app and would compete with its pins.
    createHidingRule('poi', 'labels.icon'),
    createHidingRule('poi.business', 'labels'),
  ];
}
