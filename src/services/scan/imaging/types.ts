import type { Quad } from "../geometry";

export type PageLook = "color" | "gray" | "blackWhite" | "original";

export type PageQuality = "small" | "standard" | "high";

export type PageEdit = {
  /** Page corners in upright photo pixels, or null to keep the whole photo. */
  corners: Quad | null;
  /** Clockwise rotation in degrees, applied after the crop. */
  rotation: 0 | 90 | 180 | 270;
  look: PageLook;
};
