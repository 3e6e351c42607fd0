import { PALETTE, type RoomColor } from '@room-based-chore/core';
import { mix, transparentize } from 'color2k';

export const WHITE = '#FFFFFF';

export const light = {
  backdrop: ['#EDF5EA', '#F8F5EC', '#F6EEE0'] as readonly [string, string, string],
  surround: '#E5E0D6',
  paper: '#FFF9EC',
  card: '#FFFEFB',
  border: '#E6DFD1',
  fieldBorder: '#8F8678',
  ink: '#2E2922',
  grey: '#6B6358',
  faded: '#797064',
  late: '#A63A2B',
  onAccent: WHITE,
  toast: '#2E2922',
  onToast: '#FFF9EC',
  toastAction: '#A9E3B9',
  wire: '#8C8373',
  wireShine: '#F4EDDD',
};

export type Colors = typeof light;

export const dark: Colors = {
  backdrop: ['#18211A', '#1A1916', '#1E1A15'],
  surround: '#11100D',
  paper: '#26221C',
  card: '#2B2721',
  border: '#413B32',
  fieldBorder: '#857C6D',
  ink: '#F3EDE2',
  grey: '#B0A797',
  faded: '#968D7F',
  late: '#F09A8A',
  onAccent: '#1A1713',
  toast: '#F3EDE2',
  onToast: '#26221C',
  toastAction: '#22633A',
  wire: '#8F887B',
  wireShine: '#DDD6C8',
};

export const ILLUSTRATION = { pot: '#DBA379', leaf: '#85B183' };

export const BRAND = PALETTE.green;

/** The shades in which one palette colour appears. */
export function tintsOf(color: RoomColor, colors: Colors, isDark: boolean) {
  const accent = isDark ? mix(color, WHITE, 0.45) : color;
  return {
    /** Readable on paper and cards. */
    accent,
    /** Readable on `wash`. */
    strong: mix(accent, colors.ink, 0.15),
    /** Carries white text. */
    cover: isDark ? mix(color, '#14120F', 0.62) : color,
    tile: isDark ? mix(color, '#14120F', 0.18) : color,
    wash: mix(colors.card, accent, 0.13),
    faint: mix(colors.card, accent, 0.05),
    rule: mix(colors.paper, accent, 0.2),
    /** Looks like `rule` on paper, and lets the ink that passes under it show. */
    sheerRule: transparentize(accent, 0.8),
    doneBox: mix(colors.paper, accent, 0.27),
    heavyRule: mix(colors.paper, accent, 0.5),
  };
}

export type Tints = ReturnType<typeof tintsOf>;
