import { createContext, use } from "react";

export const ScreenCoveredContext = createContext(false);

/** Whether another screen is above that of the calling component. False outside the navigator. */
export function useIsScreenCovered(): boolean {
	return use(ScreenCoveredContext);
}
