export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 } as const;

export const radius = { small: 10, field: 14, card: 22, pill: 999 } as const;

export const size = {
  touch: 44,
  floatingButton: 56,
  /** The widest that the app gets. */
  column: 480,
  /** Room for the floating tab bar. */
  tabBar: 76,
} as const;
