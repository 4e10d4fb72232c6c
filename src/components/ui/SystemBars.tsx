import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, use } from "react";
import { ColorSchemeContext } from "@/theme/colorScheme";

/** Gives the system's icons contrast with the current scheme. The last one mounted applies. */
export function SystemBars(): ReactElement {
	const iconStyle = use(ColorSchemeContext) === "dark" ? "light" : "dark";
	return (
		<>
			<StatusBar style={iconStyle} />
			<NavigationBar style={iconStyle} />
		</>
	);
}
