import type { ScanDevice } from "@/device/scan/types";
import type { NodeCoreDevice } from "./core";

export function createScanDevice(_core: NodeCoreDevice): ScanDevice {
	return {};
}
