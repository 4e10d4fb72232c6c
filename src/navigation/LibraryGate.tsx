import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { LoadingState } from "@/components/ui/PendingState";
import { RecoveryScreen } from "@/features/library/RecoveryScreen";
import { useLaunch } from "@/hooks/useLaunch";
import { useServices } from "@/hooks/useServices";
import { AppNavigator } from "./AppNavigator";

/** Shows the navigator once the library is open, or the recovery screen when it does not open. */
export function LibraryGate(): ReactElement {
	const { library } = useServices();
	const launch = useLaunch();
	const newLibrary = useMutation({
		mutationFn: () => library.openNewGeneration(),
		onSuccess: () => void launch.refetch(),
	});

	if (launch.isPending) return <LoadingState />;
	if (launch.isError) {
		return (
			<RecoveryScreen
				error={launch.error}
				onRetry={() => launch.refetch()}
				onRestore={() => newLibrary.mutate()}
			/>
		);
	}
	return <AppNavigator initialRouteNames={newLibrary.isSuccess ? ["Home", "Restore"] : ["Home"]} />;
}
