export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { hero: 22, card: 16, row: 14, button: 14, chip: 10, badge: 8, round: 999 };

export const sizes = { control: 54, touchTarget: 44, chip: 36 };

export const motion = {
  pressedScale: 0.98,
  pressedOpacity: 0.8,
  pressSpring: { damping: 20, stiffness: 400, mass: 0.6 },
  fadeDurationMs: 180,
  toastDurationMs: 4_000,
};

export const DISABLED_OPACITY = 0.45;
