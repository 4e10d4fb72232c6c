export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;

export const RADIUS = { page: 6, control: 24, circle: 999 } as const;

export const FONTS = {
	light: "Inter_300Light",
	regular: "Inter_400Regular",
	bold: "Inter_700Bold",
} as const;

export const ICON_SIZE = { small: 20, regular: 24 } as const;
export const TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 720;
/** The screen margin of an icon button that aligns its icon with content inset by `SPACING.lg`. */
export const ICON_BUTTON_MARGIN = SPACING.lg - (TOUCH_SIZE - ICON_SIZE.regular) / 2;
