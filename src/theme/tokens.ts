export const COLORS = {
	page: "#020617",
	card: "#0f172a",
	sheet: "#1d293d",
	divider: "#1e293b",
	control: "#334155",
	outline: "#64748b",
	primary: "#155dfc",
	destructive: "#c10007",
	paper: "#f8fafc",
	scrim: "rgba(0, 0, 0, 0.6)",
	text: "#ffffff",
	muted: "#94a3b8",
	link: "#60a5fa",
	error: "#f87171",
	warning: "#fbbf24",
	success: "#4ade80",
} as const;

export const TINTS = {
	violet: "#a78bfa",
	blue: "#60a5fa",
	amber: "#fbbf24",
	emerald: "#34d399",
	rose: "#fb7185",
	cyan: "#22d3ee",
	orange: "#fb923c",
	slate: "#94a3b8",
	lime: "#a3e635",
	pink: "#f472b6",
	teal: "#2dd4bf",
	indigo: "#818cf8",
} as const;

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
