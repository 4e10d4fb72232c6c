import type { ScanDevice } from "./types";

export const scanDevice: ScanDevice = {};
