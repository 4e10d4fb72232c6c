import { useQuery } from "@tanstack/react-query";
import { dependOnResources, LIBRARY_QUERY_KEY } from "@/hooks/invalidation";
import { useServices } from "@/hooks/useServices";
import { isFileIntact } from "@/services/library/isFileIntact";
import type { Page } from "@/services/library/types";

/** Whether the page's file is missing or differs from what was saved. False until it is checked. */
export function useIsPageDamaged({ documentId, filePath }: Page): boolean {
	const { device, library } = useServices();
	const { data: isIntact } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "isFileIntact", filePath],
		queryFn: async () => {
			const files = await library.queries.listStoredFiles(documentId);
			if (await isFileIntact(device.fileSystem, files, filePath)) return true;
			// A restore then offers the backup's intact copy.
			library.snapshots.suspectPaths.add(filePath);
			return false;
		},
		meta: dependOnResources("files"),
		gcTime: 0,
	});
	return isIntact === false;
}
