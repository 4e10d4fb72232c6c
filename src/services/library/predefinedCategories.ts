/** The icon of each predefined category, in the initial order of the categories. */
export const PREDEFINED_ICONS = {
	education: "graduation-cap",
	business: "briefcase",
	payments: "receipt",
	financial: "landmark",
	medical: "heart-pulse",
	travel: "plane",
	identity: "id-card",
	other: "shapes",
} as const;

export type PredefinedKey = keyof typeof PREDEFINED_ICONS;

export const PREDEFINED_KEYS = Object.keys(PREDEFINED_ICONS) as [PredefinedKey, ...PredefinedKey[]];

/** Returns the name of a predefined category in the current language. */
export type GetPredefinedName = (key: PredefinedKey) => string;
