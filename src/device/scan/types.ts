export type ScanDevice = Record<never, never>;
