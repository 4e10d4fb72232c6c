import { useNavigation } from "@react-navigation/native";
import type { ImportSource } from "@/services/import/types";
import type { DocumentLocation } from "@/services/library/types";
import { useExclusiveAction } from "./ui/useExclusiveAction";
import { useServices } from "./useServices";

/** Returns a function that opens a picker, then the Save screen preset to `location`. */
export function useStartImport(): (source: ImportSource, location?: DocumentLocation) => void {
	const { importer } = useServices();
	const navigation = useNavigation();
	return useExclusiveAction(async (source: ImportSource, location?: DocumentLocation) => {
		const files = await importer.pickFiles(source);
		if (files.length > 0) navigation.navigate("Import", { files, origin: location ?? null });
	});
}
