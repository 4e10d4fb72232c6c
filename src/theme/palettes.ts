const FIXED_COLORS = {
	primary: "#155dfc",
	destructive: "#c10007",
	/** Text and icons on `primary`, `destructive` and `scrim`. */
	onFill: "#ffffff",
	/** Found words on a page. */
	highlight: "rgba(250, 204, 21, 0.45)",
	currentHighlight: "rgba(249, 115, 22, 0.5)",
};

const DARK_PALETTE = {
	...FIXED_COLORS,
	page: "#020617",
	card: "#0f172a",
	sheet: "#1d293d",
	/** A card on `sheet`. */
	inset: "#0f172a",
	/** A block that stands out from `page` and from `card`, such as a key or a prompt. */
	panel: "#1d293d",
	divider: "#1e293b",
	control: "#334155",
	outline: "#64748b",
	paper: "#f8fafc",
	paperEdge: "transparent",
	scrim: "rgba(0, 0, 0, 0.6)",

	text: "#ffffff",
	muted: "#94a3b8",
	link: "#60a5fa",
	linkOnControl: "#93c5fd",
	error: "#f87171",
	warning: "#fbbf24",
	success: "#4ade80",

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
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
	...FIXED_COLORS,
	page: "#f4f6fa",
	card: "#ffffff",
	sheet: "#ffffff",
	inset: "#f1f4f9",
	panel: "#e6ecf6",
	divider: "#dde3ec",
	control: "#d5deea",
	outline: "#7a899f",
	paper: "#ffffff",
	paperEdge: "#c3cddb",
	scrim: "rgba(15, 23, 42, 0.5)",

	text: "#0f172a",
	muted: "#4b5a70",
	link: "#1447e6",
	linkOnControl: "#193cb8",
	error: "#b91c1c",
	warning: "#92400e",
	success: "#166534",

	violet: "#7c3aed",
	blue: "#2563eb",
	amber: "#a16207",
	emerald: "#047857",
	rose: "#e11d48",
	cyan: "#0e7490",
	orange: "#c2410c",
	slate: "#475569",
	lime: "#4d7c0f",
	pink: "#be185d",
	teal: "#0f766e",
	indigo: "#4f46e5",
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type ColorScheme = keyof typeof PALETTES;
export type ThemeSetting = ColorScheme | "system";
