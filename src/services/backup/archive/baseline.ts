import { updateCrc32 } from "@/utils/updateCrc32";
import type { DocumentRecord } from "./documentRecords";
import type { TaskMonitor } from "./TaskMonitor";

/** What the phone remembers of a full archive, to tell later which documents differ from it. */
interface Baseline {
	archiveId: string;
	fingerprints: string[];
}

export interface Difference {
	baseId: string;
	/** The documents that the full archive lacks, or holds with other rows. */
	changedRecords: DocumentRecord[];
	/** The documents of the full archive that were deleted or changed. */
	removedDocumentIds: string[];
}

const encoder = new TextEncoder();

/** Starts with the id. `updatedAt` exposes new pages without reliance on the 32-bit checksum. */
function getFingerprint({ document, pages }: DocumentRecord): string {
	const crc32 = updateCrc32(encoder.encode(JSON.stringify([document, pages])));
	return `${document.id} ${document.updatedAt} ${crc32}`;
}

export async function createBaseline(
	archiveId: string,
	records: DocumentRecord[],
	monitor: TaskMonitor,
): Promise<string> {
	const fingerprints = await monitor.mapRows(records, getFingerprint);
	return JSON.stringify({ archiveId, fingerprints } satisfies Baseline);
}

export async function compareWithBaseline(
	baseline: string,
	records: DocumentRecord[],
	monitor: TaskMonitor,
): Promise<Difference> {
	const { archiveId, fingerprints }: Baseline = JSON.parse(baseline);
	const unmatched = await monitor.indexRows(fingerprints, (fingerprint) => fingerprint);
	const changedRecords = await monitor.filterRows(
		records,
		(record) => !unmatched.delete(getFingerprint(record)),
	);
	const removedDocumentIds = await monitor.mapRows(
		[...unmatched.keys()],
		(fingerprint) => fingerprint.split(" ")[0],
	);
	return { baseId: archiveId, changedRecords, removedDocumentIds };
}
