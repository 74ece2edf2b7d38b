import { TRAVEL_MODES, type TravelMode } from '@northstep/core';
import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import { TRAVEL_MODE_LABELS } from '../../utils/labels';

export const TRAVEL_MODE_ICONS: Record<TravelMode, LucideIcon> = {
  walk: Footprints,
  bike: Bike,
  car: Car,
};

export const TRAVEL_MODE_SEGMENTS = TRAVEL_MODES.map(mode => ({
  value: mode,
  label: TRAVEL_MODE_LABELS[mode],
  icon: TRAVEL_MODE_ICONS[mode],
}));
