/** All values are in points. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 } as const;

export const RADIUS = { cover: 10, field: 14, button: 16, card: 22, sheet: 28, pill: 999 } as const;

export const BUTTON_HEIGHT = 48;

/** Text and forms stop growing at this width, to keep a readable line length. */
export const MAX_CONTENT_WIDTH = 680;
