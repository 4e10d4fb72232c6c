import type { ReactElement } from "react";
import { LoadingState } from "@/components/ui/PendingState";
import { RecoveryScreen } from "@/features/library/RecoveryScreen";
import { useLaunchNewLibrary, useLaunchState, useRetryLaunch } from "@/hooks/launch";
import { AppNavigator } from "./AppNavigator";

/** Shows the navigator once the library is open, or the recovery screen when it does not open. */
export function LibraryGate(): ReactElement {
	const launch = useLaunchState();
	const retry = useRetryLaunch();
	const newLibrary = useLaunchNewLibrary();

	if (launch.status === "opening") return <LoadingState />;
	if (launch.error) {
		return (
			<RecoveryScreen
				error={launch.error}
				onRetry={() => retry.mutate()}
				onRestore={() => newLibrary.mutate()}
			/>
		);
	}
	return <AppNavigator initialRouteNames={newLibrary.isSuccess ? ["Home", "Restore"] : ["Home"]} />;
}
