export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const ICON_SIZES = { xs: 14, sm: 18, md: 20, lg: 24, xl: 32 } as const;

export const SIZES = {
  touchTarget: 44,
  largeButton: 52,
  input: 48,
  iconTile: 48,
  headerBar: 52,
  tabBar: 56,
  navigationRail: 88,
  maxDialogWidth: 400,
  maxNarrowContentWidth: 480,
  maxSheetWidth: 560,
  maxContentWidth: 720,
  maxWideContentWidth: 1080,
  maxLandscapePhoneHeight: 500,
  minTabletWidth: 768,
  /** In a narrower window with a side panel, only the page pill opens the thumbnails. */
  minWidthWithThumbnails: 1000,
} as const;
