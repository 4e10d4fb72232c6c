import { AppError } from "@/utils/AppError";
import type { BackupSummary } from "./apiContract";
import type { UniqueFiles } from "./BackupIndex";
import { getArchiveKey, listIntactBackups, listOwnChains, type OwnChain } from "./chains";
import type { DriveCatalog } from "./DriveCatalog";
import {
	choosePruneMode,
	findPruningDoubt,
	listExpiredChains,
	type PruningQuestion,
} from "./pruning";
import type { BackupDependencies } from "./types";

/** Applies the rules of `pruning.ts` to Drive. */
export class DrivePruner {
	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly catalog: DriveCatalog,
	) {}

	/** Returns the number of backups that went to Drive's bin. */
	async pruneExpiredChains(signal: AbortSignal): Promise<number> {
		// Another phone may have kept or deleted a backup during the upload.
		const ownChains = this.listOwnChains(await this.catalog.listBackups(signal));
		const expiredChains = listExpiredChains(ownChains);
		const remainingChains = ownChains.filter((chain) => !expiredChains.includes(chain));
		let pruningQuestion: PruningQuestion | null = null;
		let trashedCount = 0;
		for (const chain of expiredChains) {
			const uniqueFiles = await this.findUniqueFiles(chain, remainingChains);
			const reason = findPruningDoubt(chain, remainingChains, uniqueFiles);
			if (reason) {
				// A chain with another reason is asked about after the next backup.
				pruningQuestion ??= { chains: [], reason };
				if (reason === pruningQuestion.reason) pruningQuestion.chains.push(chain);
				continue;
			}
			const mode = choosePruneMode(uniqueFiles);
			await this.catalog.removeChain(chain, mode, signal);
			if (mode === "trash") trashedCount++;
		}
		this.dependencies.review.setState({ pruningQuestion });
		return trashedCount;
	}

	/** Keeps the chains of the question, or moves them to Drive's bin. */
	async answerQuestion({ chains }: PruningQuestion, answer: "keep" | "trash"): Promise<void> {
		for (const chain of chains) {
			if (answer === "keep") await this.catalog.setFlags(chain.id, { isKept: true });
			else await this.catalog.removeChain(chain, "trash");
		}
		this.dependencies.review.setState({ pruningQuestion: null });
	}

	/** This installation's unencrypted chains, once Drive holds an encrypted one in their place. */
	listReplacedPlainChains(backups: BackupSummary[]): OwnChain[] {
		const ownChains = this.listOwnChains(backups);
		const hasEncryptedChain = ownChains.some(({ full }) => full.isEncrypted && !full.isDamaged);
		return hasEncryptedChain ? ownChains.filter(({ full }) => !full.isEncrypted) : [];
	}

	/** Returns the number of backups that went to Drive's bin. */
	async prunePlainChains(): Promise<number> {
		const backups = await this.catalog.listBackups();
		const encryptedChains = this.listOwnChains(backups).filter(
			({ full }) => full.isEncrypted && !full.isDamaged,
		);
		if (encryptedChains.length === 0) {
			throw new AppError("backup.errors.encryptedBackupMissing", "Drive lists no encrypted chain");
		}
		let trashedCount = 0;
		for (const chain of this.listReplacedPlainChains(backups)) {
			const mode = choosePruneMode(await this.findUniqueFiles(chain, encryptedChains));
			await this.catalog.removeChain(chain, mode);
			if (mode === "trash") trashedCount++;
		}
		this.dependencies.status.setState({ hasPlainBackupOffer: false });
		return trashedCount;
	}

	private listOwnChains(backups: BackupSummary[]): OwnChain[] {
		return listOwnChains(backups, this.dependencies.settings.getState().installationId);
	}

	private async findUniqueFiles(
		chain: OwnChain,
		remainingChains: OwnChain[],
	): Promise<UniqueFiles | null> {
		const { index } = this.dependencies;
		const keys = chain.points.map(getArchiveKey);
		const uploads = (await index.listRecords()).filter(({ origin }) => origin === "upload");
		if (!keys.every((key) => uploads.some(({ archiveKey }) => archiveKey === key))) return null;
		const remainingPoints = listIntactBackups(remainingChains.flatMap(({ points }) => points));
		return index.findUniqueFiles(keys, remainingPoints.map(getArchiveKey));
	}
}
