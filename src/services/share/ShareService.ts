import type { ServiceContext } from "@/services/types";

export class ShareService {
	constructor(readonly context: ServiceContext) {}

	async cleanUpAfterLaunch(): Promise<void> {}
}
