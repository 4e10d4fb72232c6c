import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

interface InertViewProps extends ViewProps {
	/** Removes the subtree from the accessibility tree and from keyboard focus. */
	isInert: boolean;
}

export function InertView({ isInert, ...viewProps }: InertViewProps): ReactElement {
	const inertProps = { "aria-hidden": isInert, inert: isInert };
	// A collapsable view would be created natively only while hidden, which reparents its children.
	return <View collapsable={false} {...viewProps} {...inertProps} />;
}
