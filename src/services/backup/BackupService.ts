import type { ShareService } from "@/services/share/ShareService";
import type { ServiceContext } from "@/services/types";
import { type BackupStatusStore, createBackupStatusStore } from "@/stores/backupStatusStore";

export class BackupService {
	readonly status: BackupStatusStore;

	constructor(
		readonly context: ServiceContext,
		readonly sharing: ShareService,
	) {
		this.status = createBackupStatusStore(context.device.keyValueStore);
	}

	async cleanUpAfterLaunch(): Promise<void> {}

	async stopForReset(): Promise<void> {
		await this.context.device.secretStore.deleteSecret("backupToken");
		this.status.setState(this.status.getInitialState());
	}
}
