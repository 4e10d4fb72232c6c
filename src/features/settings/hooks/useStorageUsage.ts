import { useQuery } from "@tanstack/react-query";
import { useDraftsSize } from "@/hooks/drafts";
import { useInboxBatches } from "@/hooks/imports";
import { LIBRARY_QUERY_KEY } from "@/hooks/invalidation";
import { useServices } from "@/hooks/useServices";

interface StorageUsage {
	/** Pages, thumbnails, retained sources and the database. */
	libraryBytes: number;
	/** Drafts and the inbox. */
	unsavedBytes: number;
}

/** Undefined until it has been read. */
export function useStorageUsage(): StorageUsage | undefined {
	const { queries } = useServices().library;
	const { data } = useQuery({
		queryKey: [LIBRARY_QUERY_KEY, "storageUsage"],
		queryFn: () => queries.getStorageUsage(),
		// Background work changes the size without an event.
		gcTime: 0,
	});
	const draftBytes = useDraftsSize();
	const inboxBytes = useInboxBatches()
		.flatMap(({ files }) => files.filter(({ isCopied }) => isCopied))
		.reduce((total, { sizeBytes }) => total + (sizeBytes ?? 0), 0);
	return (
		data && {
			libraryBytes: data.fileBytes + data.databaseBytes,
			unsavedBytes: draftBytes + inboxBytes,
		}
	);
}
