import { useEffect, useState } from "react";
import { useInboxBatches } from "@/hooks/imports";
import { useServices } from "@/hooks/useServices";
import type { PreparedImport } from "@/services/import/types";
import type { DocumentLocation } from "@/services/library/types";

export interface ImportProgress {
	fileCount: number;
	copiedCount: number;
	preparedCount: number;
}

interface ImportBatchState {
	origin: DocumentLocation | null;
	progress: ImportProgress;
	/** Undefined until all files are prepared. */
	result?: PreparedImport;
}

/** Prepares the files of a batch for saving. */
export function useImportBatch(batchId: string): ImportBatchState {
	const { importer } = useServices();
	const { files = [], origin = null } = useInboxBatches().find(({ id }) => id === batchId) ?? {};
	const [preparedCount, setPreparedCount] = useState(0);
	const [result, setResult] = useState<PreparedImport>();

	useEffect(() => {
		void importer.getBatch(batchId).prepareFiles(setPreparedCount).then(setResult);
	}, [importer, batchId]);

	const copiedCount = files.filter(({ isCopied }) => isCopied).length;
	return { origin, progress: { fileCount: files.length, copiedCount, preparedCount }, result };
}
