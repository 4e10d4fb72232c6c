/** Stands between one launch of the app and its device, so that the launch can be killed. */
export class ProcessBoundary {
	private isKilled = false;
	private readonly pendingCalls = new Set<Promise<unknown>>();

	/** Copies `adapters` recursively. Their functions neither run nor settle after `kill`. */
	wrapAdapters<Adapters extends object>(adapters: Adapters): Adapters {
		const entries = Object.entries(adapters).map(([name, value]) => {
			const isComponent = /^[A-Z]/.test(name);
			if (isComponent || !(value instanceof Object)) return [name, value];
			if (typeof value !== "function") return [name, this.wrapAdapters(value)];
			return [name, (...parameters: unknown[]) => this.runCall(() => value(...parameters))];
		});
		return Object.fromEntries(entries);
	}

	/** Resolves when the calls that had started have ended. */
	async kill(): Promise<void> {
		this.isKilled = true;
		await Promise.allSettled(this.pendingCalls);
	}

	private runCall(call: () => unknown): unknown {
		if (this.isKilled) return new Promise(() => {});
		const result = call();
		if (!(result instanceof Promise)) return result;
		this.pendingCalls.add(result);
		return result.finally(() => {
			this.pendingCalls.delete(result);
			return this.isKilled && new Promise(() => {});
		});
	}
}
