export type ScanRoutes = Record<never, never>;

export const SCAN_SCREENS = {};
