import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";

interface LeaveConfirmation {
	/** The handlers for a `ConfirmDialog`, while a navigation waits for the user's answer. */
	prompt: { onConfirm(): void; onClose(): void } | null;
	/** Lets every later navigation pass without the question, for example after a save. */
	allowLeaving(): void;
}

/** Asks before Back, a swipe or any other navigation removes a screen with unsaved work. */
export function useLeaveConfirmation(hasUnsavedWork: boolean): LeaveConfirmation {
	const navigation = useNavigation();
	const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
	const isLeavingAllowed = useRef(false);

	// React Navigation does not prevent the same action object twice.
	usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
		if (isLeavingAllowed.current) navigation.dispatch(action);
		else setPendingAction(action);
	});

	return {
		prompt: pendingAction && {
			onConfirm() {
				setPendingAction(null);
				navigation.dispatch(pendingAction);
			},
			onClose: () => setPendingAction(null),
		},
		allowLeaving() {
			isLeavingAllowed.current = true;
		},
	};
}
