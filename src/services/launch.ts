import type { Services } from "./createServices";

/** Starts what runs for as long as the app is mounted. Returns the function that stops it. */
export function startServices({ device, lock, monitoring }: Services): () => void {
	const stopAutoLock = lock.startAutoLock();
	const stopReporting = monitoring.startReporting();
	// iOS can drop the exclusion during file operations, so it is set at each launch.
	device.fileSystem
		.createDirectory("data")
		.then(() => device.excludeFromSystemBackup("data"))
		.catch((error) => monitoring.reportError(error));
	return () => {
		stopAutoLock();
		stopReporting();
	};
}

/** The work that must end before the first screen shows. */
export async function openLibraryAtLaunch({ reset, library }: Services): Promise<void> {
	await reset.prepareLaunch();
	await library.open();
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
