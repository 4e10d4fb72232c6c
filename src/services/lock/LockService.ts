import type { ServiceContext } from "@/services/types";

export class LockService {
	constructor(readonly context: ServiceContext) {}
}
