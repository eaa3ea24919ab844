export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 8, md: 12, control: 16, card: 22, panel: 28, pill: 999 } as const;

export const sizes = {
  screenMargin: 16,
  touchTarget: 44,
  button: 52,
  header: 54,
  floatingButton: 62,
  tabBar: 64,
  tabBarInset: 14,
  /** Panels and forms stop growing at this width in landscape. */
  maxContentWidth: 560,
} as const;

export const durationsMs = { fast: 150, normal: 220 } as const;
