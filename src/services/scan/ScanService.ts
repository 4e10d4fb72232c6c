import type { ServiceContext } from "@/services/types";

export class ScanService {
	constructor(readonly context: ServiceContext) {}

	async cleanUpAfterLaunch(): Promise<void> {}

	async stopForReset(): Promise<void> {}
}
