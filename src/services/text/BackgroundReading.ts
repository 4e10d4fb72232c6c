import { Mutex } from "async-mutex";
import type { CoreDevice } from "@/device/core/types";
import type { MediaDevice } from "@/device/media/types";
import type { PrivacyDevice } from "@/device/privacy/types";
import type { LockService } from "../lock/LockService";

// Longer than a list keeps scrolling after a flick.
const INTERACTION_PAUSE_MS = 2000;

export type SchedulingDevice = Pick<CoreDevice, "waitForIdle"> &
	Pick<MediaDevice, "startTimer"> &
	Pick<PrivacyDevice, "subscribeToForeground">;

/** Decides when the queue is read: in idle time, while the app shows, and not during a touch. */
export class BackgroundReading {
	private readonly mutex = new Mutex();
	private mayHavePendingPages = false;
	private isInForeground = true;
	private pauseCount = 0;

	constructor(
		private readonly device: SchedulingDevice,
		private readonly lockState: LockService["state"],
		/** Resolves to false when there is nothing more to read for now. */
		private readonly readNextPage: () => Promise<boolean>,
	) {
		lockState.subscribe(() => this.resumeReading());
		device.subscribeToForeground((isInForeground) => {
			this.isInForeground = isInForeground;
			this.resumeReading();
		});
	}

	scheduleReading(): void {
		this.mayHavePendingPages = true;
		this.resumeReading();
	}

	/** Leaves the JavaScript thread to the user's touch and to the scrolling that follows it. */
	pauseForInteraction(): void {
		this.pauseCount++;
		this.device.startTimer(() => {
			this.pauseCount--;
			this.resumeReading();
		}, INTERACTION_PAUSE_MS);
	}

	/** Resolves when the queue is empty or paused. */
	waitForReading(): Promise<void> {
		return this.mutex.waitForUnlock();
	}

	private canRead(): boolean {
		// A PDF page is drawn in a view, which needs the screens to be shown.
		const isShown = this.isInForeground && this.lockState.getState().status === "unlocked";
		return this.mayHavePendingPages && isShown && this.pauseCount === 0;
	}

	private resumeReading(): void {
		void this.mutex.runExclusive(async () => {
			while (this.canRead()) {
				await this.device.waitForIdle();
				if (!this.canRead()) return;
				// Cleared first, so that a page that is queued meanwhile sets it again.
				this.mayHavePendingPages = false;
				if (await this.readNextPage()) this.mayHavePendingPages = true;
			}
		});
	}
}
