import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import type { InboxBatch } from "@/services/import/Inbox";
import type { ImportSource } from "@/services/import/types";
import type { DocumentLocation } from "@/services/library/types";
import { useLaunchState } from "./launch";
import { useExclusiveAction } from "./ui/useExclusiveAction";
import { useIsContentHidden } from "./ui/useIsContentHidden";
import { useServices } from "./useServices";

export function useInboxBatches(): InboxBatch[] {
	return useStore(useServices().importer.inbox.store, (state) => state.batches);
}

/** Returns a function that opens a picker, then the Save screen preset to `location`. */
export function useStartImport(): (source: ImportSource, location?: DocumentLocation) => void {
	const { importer } = useServices();
	const navigation = useNavigation();
	return useExclusiveAction(async (source: ImportSource, location?: DocumentLocation) => {
		const files = await importer.pickFiles(source);
		if (files.length === 0) return;
		navigation.dispatch(
			StackActions.push("Import", { batchId: importer.createBatch(files, location).id }),
		);
	});
}

export function useDiscardImport(): (batchId: string) => void {
	const { importer } = useServices();
	return useExclusiveAction((batchId: string) => importer.getBatch(batchId).discardFiles());
}

/** Opens the Import screen above the current one when files arrive, or after the next unlock. */
export function useOpenReceivedFiles(): void {
	const { inbox } = useServices().importer;
	const navigation = useNavigation();
	const isHidden = useIsContentHidden();
	const canOpen = useLaunchState().status === "open" && !isHidden;
	const batchId = useInboxBatches().find(({ wasOpened }) => !wasOpened)?.id;

	useEffect(() => {
		if (!batchId || !canOpen) return;
		inbox.markOpened(batchId);
		navigation.dispatch(StackActions.push("Import", { batchId }));
	}, [batchId, canOpen, inbox, navigation]);
}
