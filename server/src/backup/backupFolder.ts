import type { Database } from "../database/database";
import { runExclusively } from "../database/locks";
import type { DriveClient } from "../google/driveClient";
import { createFile, type DriveFile, listFiles } from "../google/driveFiles";

const FOLDER_METADATA = {
	name: "Leafkeep",
	mimeType: "application/vnd.google-apps.folder",
	appProperties: { leafkeepKind: "folder" },
};
/** The property identifies the folder after the user has renamed or moved it. */
const FOLDER_QUERY =
	"appProperties has { key='leafkeepKind' and value='folder' } and trashed = false";

async function findFolder(drive: DriveClient): Promise<DriveFile | undefined> {
	return (await listFiles(drive, FOLDER_QUERY))[0];
}

/** Returns the Leafkeep folder of the account `sub`, and creates it when Drive has none. */
export async function ensureBackupFolder(
	drive: DriveClient,
	database: Database,
	sub: string,
): Promise<DriveFile> {
	const folder = await findFolder(drive);
	if (folder) return folder;
	// Drive allows duplicate names, so two phones would otherwise create a folder each.
	return runExclusively(
		database,
		`folder:${sub}`,
		async () => (await findFolder(drive)) ?? createFile(drive, FOLDER_METADATA),
	);
}
