import { RETAINED_BACKUP_COUNT } from "./apiContract";
import type { UniqueFiles } from "./BackupIndex";
import type { PruneMode } from "./BackupStore";
import type { OwnChain } from "./chains";

// The rules of pruning. They apply only to an installation's own chains, so the backups of other
// installations, and those without one, are removed by the user alone.

/** Why a chain may hold the only copy of something that the user did not delete. */
type PruningDoubt = "omissions" | "otherLibrary" | "moreDocuments";

/** Older backups that are pruned only when the user agrees. */
export interface PruningQuestion {
	chains: OwnChain[];
	reason: PruningDoubt;
}

/** The chains that are older than the latest three intact ones and not kept. Takes newest first. */
export function listExpiredChains(ownChains: OwnChain[]): OwnChain[] {
	const oldestRetained = ownChains.filter(({ full }) => !full.isDamaged)[RETAINED_BACKUP_COUNT - 1];
	if (!oldestRetained) return [];
	return ownChains.slice(ownChains.indexOf(oldestRetained) + 1).filter(({ full }) => !full.isKept);
}

/** `uniqueFiles` is null when this library has no record of the chain. */
export function findPruningDoubt(
	chain: OwnChain,
	remainingChains: OwnChain[],
	uniqueFiles: UniqueFiles | null,
): PruningDoubt | null {
	if (!uniqueFiles) return "otherLibrary";
	if (uniqueFiles.hasCurrentPages) return "omissions";
	if (uniqueFiles.hasReplacedFiles) return "otherLibrary";
	const largestCount = Math.max(...remainingChains.map(({ points }) => points[0].documentCount));
	return chain.points[0].documentCount > 2 * largestCount ? "moreDocuments" : null;
}

/** A chain is deleted for good only when the remaining ones hold all of its files. */
export function choosePruneMode(uniqueFiles: UniqueFiles | null): PruneMode {
	return uniqueFiles && !uniqueFiles.hasAny ? "delete" : "trash";
}
