import { Mutex } from "async-mutex";
import { createStore } from "zustand/vanilla";
import type { CoreDevice } from "@/device/core/types";
import type { PrivacyDevice } from "@/device/privacy/types";
import type { ServiceContext } from "@/services/types";
import { AttemptLimiter } from "./AttemptLimiter";
import { startBackgroundTimeout } from "./backgroundTimeout";
import { CodeRepository } from "./CodeRepository";
import { type CodeHash, createCodeHash, matchesCodeHash } from "./codeHash";

/** Content may be visible only in `unlocked`. */
export type LockStatus =
	"loading" | "locked" | "unlocked" | "codeUnreadable" | "resetting" | "resetFailed";

export interface LockState {
	status: LockStatus;
	/** Null when no code is set, and until its hash has been read. */
	codeLength: number | null;
	isInForeground: boolean;
}

export function isContentHidden({ status, codeLength, isInForeground }: LockState): boolean {
	// The system draws the app on its return before JavaScript can check the background timeout.
	return status !== "unlocked" || (codeLength !== null && !isInForeground);
}

/** The methods that take the current code resolve to false when it is wrong or input is blocked. */
export class LockService {
	readonly state = createStore<LockState>(() => ({
		status: "loading",
		codeLength: null,
		isInForeground: true,
	}));
	readonly attempts: AttemptLimiter;
	private readonly device: CoreDevice & PrivacyDevice;
	private readonly repository: CodeRepository;
	// Interleaved writes could set the enabled flag after the hash was deleted.
	private readonly mutex = new Mutex();

	constructor({ device }: ServiceContext<CoreDevice & PrivacyDevice>) {
		this.device = device;
		this.repository = new CodeRepository(device);
		this.attempts = new AttemptLimiter(device.keyValueStore, device.clock);
	}

	/** Sets the status to `locked`, `unlocked` or `codeUnreadable` from what is stored. */
	async loadStatus(): Promise<void> {
		try {
			this.attempts.updateBlock();
			this.state.setState({ status: (await this.readHash()) ? "locked" : "unlocked" });
		} catch {
			this.state.setState({ status: "codeUnreadable" });
		}
	}

	/** Locks on a return from the background after the timeout. */
	startAutoLock(): void {
		let hasTimedOut: (() => boolean) | null = null;
		this.device.subscribeToForeground((isInForeground) => {
			if (isInForeground) {
				if (hasTimedOut?.()) this.lockApp();
				hasTimedOut = null;
			} else {
				hasTimedOut ??= startBackgroundTimeout(this.device.clock);
			}
			this.state.setState({ isInForeground });
		});
	}

	lockApp(): void {
		const { status, codeLength } = this.state.getState();
		if (status === "unlocked" && codeLength !== null) this.state.setState({ status: "locked" });
	}

	/** Hides the content in a state that no code ends; only `loadStatus` does. */
	denyAccess(status: "codeUnreadable" | "resetting" | "resetFailed"): void {
		this.state.setState({ status });
	}

	unlockApp(code: string): Promise<boolean> {
		return this.runWithCode(code, async () => {
			if (this.state.getState().status === "locked") this.state.setState({ status: "unlocked" });
		});
	}

	/**
	 * Resolves once content may be visible; rejects when a reset comes first. Await it before opening
	 * system UI that shows a document, because the lock screen cannot cover that.
	 */
	waitUntilUnlocked(): Promise<void> {
		return new Promise((resolve, reject) => {
			const unsubscribe = this.state.subscribe(checkState);
			checkState(this.state.getState());

			function checkState(state: LockState): void {
				const isResetting = state.status === "resetting";
				if (!isResetting && isContentHidden(state)) return;
				unsubscribe();
				if (isResetting) reject(new Error("A reset started before the app was unlocked"));
				else resolve();
			}
		});
	}

	verifyCode(code: string): Promise<boolean> {
		return this.runWithCode(code, async () => {});
	}

	setCode(code: string): Promise<void> {
		return this.mutex.runExclusive(async () => {
			if (await this.readHash()) throw new Error("A code is already set; use changeCode");
			await this.writeCode(code);
		});
	}

	changeCode(currentCode: string, newCode: string): Promise<boolean> {
		return this.runWithCode(currentCode, () => this.writeCode(newCode));
	}

	removeCode(currentCode: string): Promise<boolean> {
		return this.runWithCode(currentCode, () => this.deleteCode());
	}

	/** Removes the code without verification. The data that it protects must be deleted first. */
	removeCodeForReset(): Promise<void> {
		this.attempts.clearAttempts();
		return this.mutex.runExclusive(() => this.deleteCode());
	}

	private runWithCode(code: string, task: () => Promise<void>): Promise<boolean> {
		return this.mutex.runExclusive(async () => {
			const hash = await this.readHash().catch((error) => {
				this.state.setState({ status: "codeUnreadable" });
				throw error;
			});
			if (!hash) throw new Error("No code is set");
			if (!this.attempts.recordAttempt() || !matchesCodeHash(code, hash)) return false;
			this.attempts.clearAttempts();
			await task();
			return true;
		});
	}

	private async readHash(): Promise<CodeHash | null> {
		const hash = await this.repository.readHash();
		this.state.setState({ codeLength: hash?.codeLength ?? null });
		return hash;
	}

	private async writeCode(code: string): Promise<void> {
		await this.repository.writeHash(createCodeHash(code, this.device.getRandomBytes));
		this.state.setState({ codeLength: code.length });
	}

	private async deleteCode(): Promise<void> {
		await this.repository.deleteHash();
		this.state.setState({ codeLength: null });
	}
}
