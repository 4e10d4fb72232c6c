import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { useIsContentHidden } from "@/hooks/ui/useIsContentHidden";
import { ColorSchemeContext } from "@/theme/colorScheme";
import { SystemBars } from "./SystemBars";

/** Makes a screen dark in both themes. */
export function DarkTheme({ children }: PropsWithChildren): ReactElement {
	const isFocused = useIsFocused();
	const isHidden = useIsContentHidden();
	return (
		<ColorSchemeContext value="dark">
			{isFocused && !isHidden && <SystemBars />}
			{children}
		</ColorSchemeContext>
	);
}
