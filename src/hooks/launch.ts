import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useStore } from "zustand";
import type { LaunchState } from "@/services/launch/Launcher";
import { useServices } from "./useServices";

export function useLaunchState(): LaunchState {
	return useStore(useServices().launcher.state);
}

export function useRetryLaunch(): UseMutationResult<void, Error, void> {
	const { launcher } = useServices();
	return useMutation({ mutationFn: () => launcher.runLaunch() });
}

/** Returns a function that sends an error to the crash reports. */
export function useReportError(): (error: unknown) => void {
	return useServices().reportError;
}
