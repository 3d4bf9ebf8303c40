export const colors = {
  page: '#0B0E1E',
  card: '#151D36',
  row: '#121B33',
  bar: '#0B1224',
  raised: '#1E2745',
  overlay: 'rgba(4, 6, 16, 0.72)',
  letterbox: '#000000',
  transparent: 'transparent',

  border: 'rgba(255, 255, 255, 0.06)',
  borderStrong: 'rgba(255, 255, 255, 0.14)',
  heroBorder: 'rgba(123, 97, 255, 0.28)',
  focus: '#7B61FF',
  track: 'rgba(255, 255, 255, 0.1)',
  connector: '#3A4468',

  text: '#FFFFFF',
  muted: '#B8C5D9',
  dim: '#8B9BB5',

  primary: '#6C5CE7',
  selected: '#5B39A8',
  highlight: '#251C52',
  accent: '#A99BFF',
  register: '#00B368',
  danger: '#DC2626',

  teal: '#4FD1C5',
  gold: '#FBBF24',
  silver: '#C0C8D4',
  bronze: '#CD7F32',
  success: '#4ADE80',
  error: '#F87171',
};

/** Returns `hexColor` (#RRGGBB) at an `opacity` from 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

function createTone(color) {
  return {
    color,
    background: applyOpacity(color, 0.12),
    border: applyOpacity(color, 0.32),
  };
}

/** Text, tint and border colours of badges, notices and outlined cards. */
export const tones = {
  neutral: createTone(colors.muted),
  accent: createTone(colors.accent),
  info: createTone(colors.teal),
  success: createTone(colors.success),
  warning: createTone(colors.gold),
  danger: createTone(colors.error),
};

export const gradients = {
  header: ['#1A2744', colors.page],
  hero: ['#251C55', '#151A36'],
  playerHeader: ['#28195E', colors.page],
  schoolHeader: ['#112457', colors.page],
  violet: ['#6858E3', '#3B2A94'],
  blue: ['#2563EB', '#1E2F7A'],
  teal: ['#0D7B72', '#0B4A52'],
  orange: ['#C2410C', '#6B1D1D'],
  pink: ['#BE185D', '#5B1445'],
  green: ['#15803D', '#0F3D2E'],
  amber: ['#9D5F07', '#57300B'],
  slate: ['#475B85', '#1E2745'],
};

/** The translucent shapes drawn over a game's or a role's gradient. */
export const artOverlays = {
  stripe: applyOpacity(colors.text, 0.05),
  glyph: applyOpacity(colors.text, 0.18),
};

/** Resolves a key of `colors`; any other value (a tone's or a game's colour) passes through. */
export function resolveColor(color) {
  return colors[color] ?? color;
}
