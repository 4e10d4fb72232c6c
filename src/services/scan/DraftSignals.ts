/** One abort signal for each draft. An abort affects only the operations that have started. */
export class DraftSignals {
	private readonly controllers = new Map<string, AbortController>();

	getSignal(draftId: string): AbortSignal {
		const controller = this.controllers.get(draftId) ?? new AbortController();
		this.controllers.set(draftId, controller);
		return controller.signal;
	}

	abortDraft(draftId: string): void {
		this.controllers.get(draftId)?.abort();
		this.controllers.delete(draftId);
	}

	abortAllDrafts(): void {
		for (const draftId of [...this.controllers.keys()]) this.abortDraft(draftId);
	}
}
