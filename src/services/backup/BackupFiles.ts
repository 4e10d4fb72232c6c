import type { ShareOutcome } from "@/device/media/types";
import type { ShareService } from "@/services/share/ShareService";
import { ARCHIVE_CONTENT_TYPE } from "./apiContract";
import { getArchiveName } from "./archive/format";
import type { ArchiveSummary } from "./archive/types";
import { packLibrary } from "./packLibrary";
import type { BackupDependencies } from "./types";

/** Saves the archive as a file, without the server. */
export class BackupFiles {
	constructor(
		private readonly dependencies: BackupDependencies,
		private readonly sharing: ShareService,
	) {}

	/**
	 * Writes an archive, awaits `beforeOpen`, and opens the share sheet. The file counts as a backup
	 * only when it was handed to a recipient.
	 */
	async shareBackupFile(beforeOpen?: () => Promise<void>): Promise<ShareOutcome> {
		const { jobs, review, coverage } = this.dependencies;
		let summary: ArchiveSummary | undefined;
		const outcome = await this.sharing.shareFile({
			fileName: getArchiveName(new Date()),
			mimeType: ARCHIVE_CONTENT_TYPE,
			writeFile: async (path) => {
				summary = await jobs.runJob("backup", (controls) =>
					packLibrary(this.dependencies, path, controls),
				);
				await beforeOpen?.();
				review.setState({ omissions: summary.omissions });
			},
		});
		if (summary && outcome === "handedOver") await coverage.recordFileBackup(summary);
		return outcome;
	}
}
