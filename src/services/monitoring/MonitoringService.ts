import type { ServiceContext } from "@/services/types";

export class MonitoringService {
	constructor(readonly context: ServiceContext) {}

	reportError(_error: unknown): void {}
}
