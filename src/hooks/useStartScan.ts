import type { DocumentLocation } from "@/services/library/types";

export function useStartScan(): (location?: DocumentLocation) => void {
	return () => undefined;
}
