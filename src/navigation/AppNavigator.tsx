import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { COLORS } from "@/constants/theme";
import { AboutScreen } from "@/screens/AboutScreen";
import { HomeScreen } from "@/screens/HomeScreen";
import { LicensesScreen } from "@/screens/LicensesScreen";
import { LocationScreen } from "@/screens/LocationScreen";
import { SearchScreen } from "@/screens/SearchScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";
import { BACKUP_SCREENS } from "./backupRoutes";
import { MEDIA_SCREENS } from "./mediaRoutes";
import { PRIVACY_SCREENS } from "./privacyRoutes";
import type { Routes, ScreenProps } from "./routes";
import { SCAN_SCREENS } from "./scanRoutes";

const SCREENS: { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> } = {
	Home: HomeScreen,
	Location: LocationScreen,
	Search: SearchScreen,
	Settings: SettingsScreen,
	About: AboutScreen,
	Licenses: LicensesScreen,
	...SCAN_SCREENS,
	...MEDIA_SCREENS,
	...PRIVACY_SCREENS,
	...BACKUP_SCREENS,
};

const THEME: Theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.page } };

// From iOS 26, a swipe anywhere goes back by default, which conflicts with pagers and crop handles.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator();

interface AppNavigatorProps {
	/** The initial stack, from the bottom. */
	initialRouteNames: (keyof Routes)[];
}

// No screen uses a native modal presentation, because the lock screen could not cover it.
export function AppNavigator({ initialRouteNames }: AppNavigatorProps): ReactElement {
	return (
		<NavigationContainer
			theme={THEME}
			documentTitle={{ enabled: false }}
			initialState={{ routes: initialRouteNames.map((name) => ({ name })) }}
		>
			<Stack.Navigator screenOptions={SCREEN_OPTIONS}>
				{Object.entries(SCREENS).map(([name, component]) => (
					<Stack.Screen key={name} name={name} component={component as ComponentType} />
				))}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
