import { type ReactElement, useEffect, useState } from "react";
import { LoadingState } from "@/components/ui/PendingState";
import { RecoveryScreen } from "@/features/library/RecoveryScreen";
import { useRunningJobKind } from "@/hooks/backups";
import { useLaunchState, useRetryLaunch } from "@/hooks/launch";
import { AppNavigator } from "./AppNavigator";

/** A restore from recovery ends when the user is back at Home and no job runs. */
function OpenLibrary({ isRestoring }: { isRestoring: boolean }): ReactElement {
	const [isAtHome, setIsAtHome] = useState(false);
	const runningJobKind = useRunningJobKind();
	const { mutate: resumeLaunch } = useRetryLaunch();
	const hasRestoreEnded = isRestoring && isAtHome && !runningJobKind;

	useEffect(() => {
		if (hasRestoreEnded) resumeLaunch();
	}, [hasRestoreEnded, resumeLaunch]);

	return isRestoring ? (
		<AppNavigator initialRouteNames={["Home", "Restore"]} onIsAtHomeChange={setIsAtHome} />
	) : (
		<AppNavigator initialRouteNames={["Home"]} />
	);
}

/** Shows the navigator once the library is open, or the recovery screen when it does not open. */
export function LibraryGate(): ReactElement {
	const { status, error } = useLaunchState();
	if (status === "opening") return <LoadingState />;
	if (error) return <RecoveryScreen error={error} />;
	return <OpenLibrary isRestoring={status === "restoring"} />;
}
