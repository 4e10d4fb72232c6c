import { useEffect } from "react";
import { useStore } from "zustand";
import type { AttemptSummary } from "@/services/lock/AttemptLimiter";
import type { LockService, LockState } from "@/services/lock/LockService";
import { useServices } from "./useServices";

const COUNTDOWN_INTERVAL_MS = 250;

type LockActions = Pick<
	LockService,
	"lockApp" | "unlockApp" | "verifyCode" | "setCode" | "changeCode" | "removeCode"
> & { getAttemptSummary(): AttemptSummary };

export function useLockState(): LockState {
	return useStore(useServices().lock.state);
}

/** These are plain functions, because the mutation cache would keep each code in memory. */
export function useLockActions(): LockActions {
	const { lock } = useServices();
	return {
		lockApp: () => lock.lockApp(),
		unlockApp: (code) => lock.unlockApp(code),
		verifyCode: (code) => lock.verifyCode(code),
		setCode: (code) => lock.setCode(code),
		changeCode: (currentCode, newCode) => lock.changeCode(currentCode, newCode),
		removeCode: (code) => lock.removeCode(code),
		getAttemptSummary: () => lock.attempts.getSummary(),
	};
}

/** Null when no code is set. */
export function useCodeLength(): number | null {
	return useStore(useServices().lock.state, (state) => state.codeLength);
}

/** The seconds until code input is allowed again, or 0 when it is not blocked. */
export function useBlockCountdown(): number {
	const { attempts } = useServices().lock;
	const seconds = useStore(attempts.state, (state) => Math.ceil(state.remainingBlockMs / 1000));
	const isBlocked = seconds > 0;

	useEffect(() => {
		if (!isBlocked) return;
		const timer = setInterval(() => attempts.updateBlock(), COUNTDOWN_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isBlocked, attempts]);

	return seconds;
}
