import { SPACING, TOUCH_SIZE } from "@/theme/tokens";

const KEY_ROW_COUNT = 4;
const MAX_KEY_SIZE = 76;
const MIN_TWO_COLUMN_WIDTH = 520;
const MIN_REGULAR_HEIGHT = 680;
/** The height of everything above and below the keys, at the default text size. */
const RESERVED_HEIGHTS = { regular: 330, compact: 244, twoColumns: 16 };

interface CodePadLayout {
	hasTwoColumns: boolean;
	hasBadge: boolean;
	gap: number;
	keySize: number;
}

export function getCodePadLayout(width: number, height: number): CodePadLayout {
	const shortVariant = width >= MIN_TWO_COLUMN_WIDTH ? "twoColumns" : "compact";
	const variant = height >= MIN_REGULAR_HEIGHT ? "regular" : shortVariant;
	const gap = variant === "regular" ? SPACING.md : SPACING.sm;
	const fittingKeySize = Math.floor((height - RESERVED_HEIGHTS[variant]) / KEY_ROW_COUNT) - gap;
	return {
		hasTwoColumns: variant === "twoColumns",
		hasBadge: variant === "regular",
		gap,
		keySize: Math.min(MAX_KEY_SIZE, Math.max(TOUCH_SIZE, fittingKeySize)),
	};
}
