import { useQuery } from "@tanstack/react-query";
import type { Page } from "@/services/library/types";
import { isFileIntact } from "@/services/share/isFileIntact";
import { useServices } from "./useServices";

/** Whether the page's file is missing or differs from what was saved. False until it is checked. */
export function useIsPageDamaged({ documentId, filePath }: Page): boolean {
	const { device, library } = useServices();
	const { data: isIntact } = useQuery({
		queryKey: ["isFileIntact", filePath],
		queryFn: async () =>
			isFileIntact(device.fileSystem, await library.queries.listStoredFiles(documentId), filePath),
		gcTime: 0,
	});
	return isIntact === false;
}
