import type { ShareService } from "@/services/share/ShareService";
import type { ServiceContext } from "@/services/types";

export class BackupService {
	constructor(
		readonly context: ServiceContext,
		readonly sharing: ShareService,
	) {}

	async cleanUpAfterLaunch(): Promise<void> {}

	async stopForReset(): Promise<void> {}
}
