import type { Device } from "@/device/types";
import { useServices } from "./useServices";

export function useDevice(): Device {
	return useServices().device;
}
