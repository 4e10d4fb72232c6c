import type { ScanDevice } from "@/device/scan/types";

export const scanDevice: ScanDevice = {};
