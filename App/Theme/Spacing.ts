export const Spacing = {xs: 4, sm: 8, md: 16, lg: 24, xl: 32} as const;

export const Sizes = {
  appBarHeight: 54,
  controlHeight: 50,
  controlRadius: 6,
  cardRadius: 10,
  borderWidth: 1,
  chartLineWidth: 2,
  levelBadgeWidth: 60,
  menuWidth: 256,
  touchTarget: 44,
  smallIcon: 18,
  icon: 26,
  checkboxIcon: 30,
  prominentIcon: 32,
  switchIcon: 44,
  largeIcon: 64,
} as const;
