export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const CORNER = { sm: 6, md: 10, lg: 16, xl: 24, xxl: 32, full: 999 } as const;

export const SIZE = {
  /** The smallest control, in both directions. Users wear gloves. */
  touchTarget: 48,
  nextStepButton: 64,
  rail: 96,
  sidebar: 260,
  dialogMaxWidth: 480,
  /** How far a list renders beyond its edges. Each row in it is rendered again for a search. */
  listDrawDistance: 150,
  /** One readable column of fields or text. */
  columnMaxWidth: 680,
  floatingPaneWidth: 460,
  contentMaxWidth: 1180,
} as const;

/** The smallest window width of each tablet layout. */
export const BREAKPOINT = { portrait: 700, landscape: 900 } as const;

/** The window of a phone in landscape. `minWidth` excludes half of an upright phone's split screen. */
export const PHONE_LANDSCAPE = { minWidth: 560, maxHeight: 500 } as const;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;
