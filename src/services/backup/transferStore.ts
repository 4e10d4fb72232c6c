import type { StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/device/core/types";
import { createPersistedStore } from "@/services/createPersistedStore";
import type { ArchiveUpload } from "./BackupStore";

/** Drive ends an upload session after a week. An unfinished download is kept as long. */
const TRANSFER_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** A packed archive that Drive does not hold yet. */
export interface PendingUpload extends ArchiveUpload {
	packedAt: number;
	keyId: string | null;
}

/** The transfers that a later attempt continues, also after a kill. */
interface Transfers {
	pendingUpload: PendingUpload | null;
	/** Set from the start of a restore from Drive until its downloads are deleted. */
	downloadStartedAt: number | null;
}

export type TransferStore = StoreApi<Transfers>;

export function createTransferStore(keyValueStore: KeyValueStore): TransferStore {
	return createPersistedStore<Transfers>(keyValueStore, "backupTransfers", {
		pendingUpload: null,
		downloadStartedAt: null,
	});
}

export function isResumable(startedAt: number | null | undefined): boolean {
	return typeof startedAt === "number" && Date.now() - startedAt < TRANSFER_LIFETIME_MS;
}
