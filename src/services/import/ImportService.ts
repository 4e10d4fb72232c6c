import type { ServiceContext } from "@/services/types";

export class ImportService {
	constructor(readonly context: ServiceContext) {}

	async cleanUpAfterLaunch(): Promise<void> {}
}
