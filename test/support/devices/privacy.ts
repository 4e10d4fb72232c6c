import type { PrivacyDevice } from "@/device/privacy/types";
import type { NodeCoreDevice } from "./core";

export function createPrivacyDevice(_core: NodeCoreDevice): PrivacyDevice {
	return {};
}
