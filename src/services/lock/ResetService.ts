import type { ServiceContext } from "@/services/types";
import type { LockService } from "./LockService";

export class ResetService {
	constructor(
		readonly context: ServiceContext,
		readonly lock: LockService,
		readonly participants: { stopForReset(): Promise<void> }[],
	) {}

	async prepareLaunch(): Promise<void> {}
}
