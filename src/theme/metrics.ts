export const GUTTER = 16;

export const RADIUS = { thumbnail: 8, control: 12, largeCard: 16, overlay: 20, round: 999 };

/** Android's minimum, which also covers the 44 pt of iOS. */
export const TOUCH_TARGET_SIZE = 48;

/** Bounds the content on tablets. */
export const MAX_CONTENT_WIDTH = 640;

/** Limits text growth in headers and toolbars, which cannot scroll. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export const boundedWidth = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
