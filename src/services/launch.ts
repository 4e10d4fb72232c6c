import type { Services } from "./createServices";

/** Starts what runs until the process ends. */
export function startServices({ device, library, lock, monitoring }: Services): void {
	lock.startAutoLock();
	monitoring.startReporting();
	library.subscribe(() => library.checksums.scheduleBackfill());
	// Any later, this could delete a file that a picker has just returned.
	device.clearMediaCaches().catch((error) => monitoring.reportError(error));
	// iOS can drop the exclusion during file operations, so it is set at each launch.
	device.fileSystem
		.createDirectory("data")
		.then(() => device.excludeFromSystemBackup("data"))
		.catch((error) => monitoring.reportError(error));
}

/** The work that must end before the first screen shows. */
export async function openLibraryAtLaunch({ reset, library, scan }: Services): Promise<void> {
	await reset.prepareLaunch();
	await library.open();
	await scan.drafts.recoverLostDrafts();
}

/** Removes what an earlier run left behind. It runs in idle time, after Home shows. */
export async function cleanUpAfterLaunch(services: Services): Promise<void> {
	const { device, library, monitoring, scan, importer, sharing, backup } = services;
	for (const service of [scan, importer, sharing, backup]) {
		await device.waitForIdle();
		await service.cleanUpAfterLaunch().catch((error) => monitoring.reportError(error));
	}
	await device.waitForIdle();
	library.files.scheduleSweep();
	library.checksums.scheduleBackfill();
}
