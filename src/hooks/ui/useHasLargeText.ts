import { useWindowDimensions } from "react-native";

/** True when the phone's text size leaves no room for decorative icons beside a label. */
export function useHasLargeText(): boolean {
	return useWindowDimensions().fontScale > 1.5;
}
