import type { DocumentLocation } from "@/services/library/types";

export function useStartImport(): (
	source: "files" | "photos",
	location?: DocumentLocation,
) => void {
	return () => undefined;
}
