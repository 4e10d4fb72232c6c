import { useMutation } from "@tanstack/react-query";
import { useCallback, useRef } from "react";

/**
 * Returns a referentially stable function that runs `action` as a mutation and ignores calls while
 * it runs. The system's pickers and share sheet reject the second call of a double tap.
 */
export function useExclusiveAction<Args extends unknown[]>(
	action: (...args: Args) => Promise<void>,
): (...args: Args) => void {
	const isRunning = useRef(false);
	const { mutate } = useMutation({
		mutationFn: (args: Args) => action(...args),
		onSettled() {
			isRunning.current = false;
		},
	});
	return useCallback(
		(...args) => {
			if (isRunning.current) return;
			isRunning.current = true;
			mutate(args);
		},
		[mutate],
	);
}
