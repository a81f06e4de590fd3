export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 8, md: 12, control: 16, card: 20, dialog: 24, pill: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const ICON = { small: 16, medium: 20, large: 28, stroke: 1.9 } as const;

export const SHADOW = {
  card: '0 4px 12px rgba(15, 23, 42, 0.05)',
  raised: '0 8px 20px rgba(15, 23, 42, 0.14)',
  floating: '0 2px 16px rgba(15, 23, 42, 0.08)',
} as const;

export const MOTION = {
  spring: { damping: 20, stiffness: 280, mass: 0.7 },
  pressedScale: 0.97,
  quick: 160,
  pulse: 1100,
} as const;
