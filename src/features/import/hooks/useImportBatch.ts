import { useEffect, useState } from "react";
import type { PickedFile } from "@/device/media/types";
import { useServices } from "@/hooks/useServices";
import type { ImportBatch } from "@/services/import/ImportBatch";
import type { PreparedImport } from "@/services/import/types";

interface ImportBatchState {
	preparedCount: number;
	/** Undefined until all files are prepared. */
	result?: PreparedImport & { batch: ImportBatch };
}

/** Prepares `files` for saving, and deletes their unsaved copies when the caller unmounts. */
export function useImportBatch(files: PickedFile[]): ImportBatchState {
	const { importer } = useServices();
	const [preparedCount, setPreparedCount] = useState(0);
	const [result, setResult] = useState<ImportBatchState["result"]>();

	useEffect(() => {
		const batch = importer.createBatch(files);
		void batch.prepareFiles(setPreparedCount).then((prepared) => setResult({ ...prepared, batch }));
		return () => void batch.discardFiles();
	}, [importer, files]);

	return { preparedCount, result };
}
