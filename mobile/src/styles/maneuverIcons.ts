import type { Maneuver } from '@northstep/core';

const ARROW_UP = 'M12 21V4M6 10l6-6 6 6';
const FLAG = 'M5 22V4c3-2 5.5-1 7.5 0S17 5.5 20 4v10c-3 1.5-5.5 1-7.5 0S8 12 5 14';

/** Stroke paths in a 24 × 24 box, drawn by both ManeuverIcon and the export page's HTML. */
export const MANEUVER_ICON_PATHS: Record<Maneuver, string> = {
  depart: ARROW_UP,
  straight: ARROW_UP,
  slight_left: 'M16 21v-6.3a4 4 0 0 0-1.2-2.9L7 4M7 11V4h7',
  left: 'M20 20v-7a4 4 0 0 0-4-4H4M9 14 4 9l5-5',
  sharp_left: 'M18 21V7.5a2.5 2.5 0 0 0-4.3-1.8L4 15M4 8v7h7',
  slight_right: 'M8 21v-6.3a4 4 0 0 1 1.2-2.9L17 4M17 11V4h-7',
  right: 'M4 20v-7a4 4 0 0 1 4-4h12M15 14l5-5-5-5',
  sharp_right: 'M6 21V7.5a2.5 2.5 0 0 1 4.3-1.8L20 15M20 8v7h-7',
  u_turn: 'M19 21V9a5.5 5.5 0 0 0-11 0v9M3.5 13.5 8 18l4.5-4.5',
  keep_left: 'M12 21v-8.3a4 4 0 0 0-1.2-2.9L5 4M5 10V4h6M16 8l3.5-3.5',
  keep_right: 'M12 21v-8.3a4 4 0 0 1 1.2-2.9L19 4M19 10V4h-6M8 8 4.5 4.5',
  merge: 'M12 3v9.3a4 4 0 0 1-1.2 2.9L5 21M19 21l-4-4M7.5 7.5 12 3l4.5 4.5',
  roundabout: 'M12 22v-4a4.5 4.5 0 0 0 0-9V2M8.5 5.5 12 2l3.5 3.5M8.2 11a4.5 4.5 0 0 0 0 5',
  cross: 'M12 21V3M8 7l4-4 4 4M3 11h5M3 15h5M3 19h5M16 11h5M16 15h5M16 19h5',
  stairs: 'M3 20h4.5v-5H12v-5h4.5V5H21',
  elevator:
    'M7 3h10a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2M9 10l3-3 3 3M9 14l3 3 3-3',
  escalator: 'M4.5 20H9l9-10h1.5a2.5 2.5 0 0 0 0-5H15.5l-9 10h-2a2.5 2.5 0 0 0 0 5',
  ferry: 'M5.5 17 3 12h18l-2.5 5M7 12V7h10v5M12 7V3M3 21q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0',
  arrive: FLAG,
  arrive_left: FLAG,
  arrive_right: FLAG,
};
