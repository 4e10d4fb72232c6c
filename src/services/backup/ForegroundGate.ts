import type { PrivacyDevice } from "@/device/privacy/types";
import { rejectOnAbort, runWithSignals } from "./cancellation";

/** Keeps requests to the time in which the app is open. iOS breaks connections in the background. */
export class ForegroundGate {
	/** Aborts when the app goes to the background. */
	private foregroundPeriod = new AbortController();
	private resumeCallbacks: (() => void)[] = [];

	constructor(device: Pick<PrivacyDevice, "subscribeToForeground">) {
		device.subscribeToForeground((isInForeground) => {
			if (!isInForeground) this.foregroundPeriod.abort();
			else if (this.foregroundPeriod.signal.aborted) this.startForegroundPeriod();
		});
	}

	/** Aborts `request` when the app goes to the background, and repeats it on the app's return. */
	async runInForeground<Result>(
		cancelSignal: AbortSignal,
		request: (signal: AbortSignal) => Promise<Result>,
	): Promise<Result> {
		while (true) {
			await this.waitForForeground(cancelSignal);
			const { signal } = this.foregroundPeriod;
			try {
				return await runWithSignals([cancelSignal, signal], request);
			} catch (error) {
				if (cancelSignal.aborted || !signal.aborted) throw error;
			}
		}
	}

	private startForegroundPeriod(): void {
		this.foregroundPeriod = new AbortController();
		for (const resume of this.resumeCallbacks.splice(0)) resume();
	}

	private async waitForForeground(cancelSignal: AbortSignal): Promise<void> {
		if (!this.foregroundPeriod.signal.aborted) return;
		await rejectOnAbort(
			cancelSignal,
			new Promise<void>((resume) => this.resumeCallbacks.push(resume)),
		);
	}
}
