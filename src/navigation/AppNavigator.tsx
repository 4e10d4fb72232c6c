import {
	DarkTheme,
	DefaultTheme,
	NavigationContainer,
	type Theme,
	useIsFocused,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type PropsWithChildren, type ReactElement, use } from "react";
import { useTranslation } from "react-i18next";
import { CompareBackupScreen } from "@/features/backup/CompareBackupScreen";
import { RecoveryKeyScreen } from "@/features/backup/RecoveryKeyScreen";
import { RestoreScreen } from "@/features/backup/RestoreScreen";
import { HomeScreen } from "@/features/home/HomeScreen";
import { ImportScreen } from "@/features/import/ImportScreen";
import { LocationScreen } from "@/features/library/LocationScreen";
import { EditCodeScreen } from "@/features/lock/EditCodeScreen";
import { PrivacyCodeScreen } from "@/features/lock/PrivacyCodeScreen";
import { EditPageScreen } from "@/features/scan/EditPageScreen";
import { SaveScanScreen } from "@/features/scan/SaveScanScreen";
import { ScannerScreen } from "@/features/scan/ScannerScreen";
import { SearchScreen } from "@/features/search/SearchScreen";
import { AboutScreen } from "@/features/settings/AboutScreen";
import { LicensesScreen } from "@/features/settings/LicensesScreen";
import { CombineScreen } from "@/features/share/CombineScreen";
import { EditPdfScreen } from "@/features/share/EditPdfScreen";
import { ShareAsScreen } from "@/features/share/ShareAsScreen";
import { SplitScreen } from "@/features/share/SplitScreen";
import { ViewerScreen } from "@/features/viewer/ViewerScreen";
import { ScreenCoveredContext } from "@/hooks/ui/useIsScreenCovered";
import { ColorSchemeContext } from "@/theme/colorScheme";
import { type ColorScheme, PALETTES } from "@/theme/palettes";
import type { Routes } from "./routes";
import { SettingsRoute } from "./SettingsRoute";

const THEMES: Record<ColorScheme, Theme> = {
	light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
	dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

// From iOS 26, a swipe anywhere goes back by default, which conflicts with pagers and crop handles.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<Routes>();

function ScreenLayout({ children }: PropsWithChildren): ReactElement {
	const { i18n } = useTranslation();
	const isFocused = useIsFocused();
	return (
		// A screen mounts again in a new language, because its formatted dates and sizes are memoized.
		<ScreenCoveredContext key={i18n.language} value={!isFocused}>
			{children}
		</ScreenCoveredContext>
	);
}

interface AppNavigatorProps {
	/** The initial stack, from the bottom. */
	initialRouteNames: (keyof Routes)[];
	onIsAtHomeChange?(isAtHome: boolean): void;
}

// No screen uses a native modal presentation, because the lock screen could not cover it.
export function AppNavigator({
	initialRouteNames,
	onIsAtHomeChange,
}: AppNavigatorProps): ReactElement {
	const colorScheme = use(ColorSchemeContext);
	return (
		<NavigationContainer
			theme={THEMES[colorScheme]}
			onStateChange={(state) => onIsAtHomeChange?.(state?.index === 0)}
			initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}
		>
			<Stack.Navigator
				screenOptions={SCREEN_OPTIONS}
				screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
			>
				<Stack.Screen name="Home" component={HomeScreen} />
				<Stack.Screen name="Location" component={LocationScreen} />
				<Stack.Screen name="Search" component={SearchScreen} />
				<Stack.Screen name="Viewer" component={ViewerScreen} />
				<Stack.Screen name="Scanner" component={ScannerScreen} />
				<Stack.Screen name="SaveScan" component={SaveScanScreen} />
				<Stack.Screen name="EditPage" component={EditPageScreen} />
				<Stack.Screen name="Import" component={ImportScreen} />
				<Stack.Screen name="ShareAs" component={ShareAsScreen} />
				<Stack.Screen name="Combine" component={CombineScreen} />
				<Stack.Screen name="Split" component={SplitScreen} />
				<Stack.Screen name="EditPdf" component={EditPdfScreen} />
				<Stack.Screen name="Settings" component={SettingsRoute} />
				<Stack.Screen name="PrivacyCode" component={PrivacyCodeScreen} />
				<Stack.Screen name="EditCode" component={EditCodeScreen} />
				<Stack.Screen name="Restore" component={RestoreScreen} />
				<Stack.Screen name="CompareBackup" component={CompareBackupScreen} />
				<Stack.Screen name="RecoveryKey" component={RecoveryKeyScreen} />
				<Stack.Screen name="About" component={AboutScreen} />
				<Stack.Screen name="Licenses" component={LicensesScreen} />
			</Stack.Navigator>
		</NavigationContainer>
	);
}
