import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "./useServices";

const COUNTDOWN_INTERVAL_MS = 250;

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
