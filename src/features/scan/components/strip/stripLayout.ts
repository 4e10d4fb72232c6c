import { SPACING } from "@/theme/tokens";

export const THUMBNAIL_SIZE = { width: 88, height: 124 };
/** The space before the first cell. */
export const STRIP_PADDING = SPACING.lg;
/** The space above and after a thumbnail, into which its remove button extends. */
export const CELL_MARGIN = SPACING.md;
export const CELL_WIDTH = THUMBNAIL_SIZE.width + CELL_MARGIN;
