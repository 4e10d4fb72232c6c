import { createContext, use } from "react";

export const ContentHiddenContext = createContext(false);

/** Whether the lock hides the calling component, which must then neither speak nor take input. */
export function useIsContentHidden(): boolean {
	return use(ContentHiddenContext);
}
