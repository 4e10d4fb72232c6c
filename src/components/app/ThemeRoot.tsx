import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { SystemBars } from "@/components/ui/SystemBars";
import { useReportError } from "@/hooks/launch";
import { usePreference } from "@/hooks/preferences";
import { useDevice } from "@/hooks/useDevice";
import { ColorSchemeContext } from "@/theme/colorScheme";
import { PALETTES } from "@/theme/palettes";

/** Applies the Theme setting to its descendants, the window and the system bars. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
	const { applyNativeTheme } = useDevice();
	const reportError = useReportError();
	const [theme] = usePreference("theme");
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const colorScheme = theme === "system" ? systemScheme : theme;

	useEffect(() => applyNativeTheme(theme), [applyNativeTheme, theme]);
	useEffect(() => {
		setBackgroundColorAsync(PALETTES[colorScheme].page).catch(reportError);
	}, [colorScheme, reportError]);

	return (
		<ColorSchemeContext value={colorScheme}>
			<SystemBars />
			{children}
		</ColorSchemeContext>
	);
}
