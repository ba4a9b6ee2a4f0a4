export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, tile: 16, card: 25, round: 999 };

export const OUTLINE = 1.5;

export const TOUCH_TARGET = 44;

/** Window widths at which the side rail, and then side panels, appear. */
export const BREAKPOINTS = { rail: 760, panels: 1180 };

export const RAIL_WIDTH = 216;

export const PANEL_WIDTH = 390;
