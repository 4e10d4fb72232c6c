import type { MediaDevice } from "@/device/media/types";
import type { NodeCoreDevice } from "./core";

export function createMediaDevice(_core: NodeCoreDevice): MediaDevice {
	return {};
}
