import { sumSizes } from "@/utils/sumSizes";
import type { BackupSummary } from "./apiContract";

/** A full archive and the change archives that build on it. */
export interface BackupChain {
	/** The id of the full archive. */
	id: string;
	/** Undefined when Drive no longer holds it. */
	full: BackupSummary | undefined;
	/** All archives of the chain, newest first. Each is a point to restore. */
	points: BackupSummary[];
}

/** Identifies an archive before its upload has given it a Drive id. */
export function getArchiveKey({ uploadId, id }: BackupSummary): string {
	return uploadId ?? id;
}

export function getChainId({ baseId, id }: BackupSummary): string {
	return baseId ?? id;
}

/** `backups` are ordered newest first, and so are the chains, by their newest point. */
export function groupIntoChains(backups: readonly BackupSummary[]): BackupChain[] {
	return [...new Set(backups.map(getChainId))].map((id) => ({
		id,
		full: backups.find((backup) => backup.id === id),
		points: backups.filter((backup) => getChainId(backup) === id),
	}));
}

/** The archives that restoring `point` reads, oldest first. */
export function listSources(
	point: BackupSummary,
	backups: readonly BackupSummary[],
): BackupSummary[] {
	const earlierPoints = backups.filter(
		(backup) => getChainId(backup) === getChainId(point) && backup.createdAt < point.createdAt,
	);
	return [...earlierPoints.reverse(), backups.find(({ id }) => id === point.id) ?? point];
}

/** `point` with the size of all the archives that restoring it reads. */
export function summarizePoint(
	point: BackupSummary,
	backups: readonly BackupSummary[],
): BackupSummary {
	return { ...point, sizeBytes: sumSizes(listSources(point, backups)) };
}

export function summarizeChain({ points }: BackupChain): BackupSummary {
	return summarizePoint(points[0], points);
}

/** Whether an archive on which `point` was built is missing or damaged. */
export function hasLostSource(point: BackupSummary, backups: readonly BackupSummary[]): boolean {
	const intactCount = listSources(point, backups).filter(({ isDamaged }) => !isDamaged).length;
	return intactCount < (point.sourceCount ?? 1);
}

/** The archives that count as a backup: not damaged, and with an intact full archive. */
export function listIntactBackups(backups: readonly BackupSummary[]): BackupSummary[] {
	const undamaged = backups.filter(({ isDamaged }) => !isDamaged);
	const ids = new Set(undamaged.map(({ id }) => id));
	return undamaged.filter((backup) => ids.has(getChainId(backup)));
}

/** The chains that the installation made and whose full archive Drive holds, newest first. */
export function listOwnChains(
	backups: readonly BackupSummary[],
	installationId: string | null,
): OwnChain[] {
	return groupIntoChains(backups).filter(
		(chain): chain is OwnChain => chain.full?.installationId === installationId,
	);
}

export interface OwnChain extends BackupChain {
	full: BackupSummary;
}
