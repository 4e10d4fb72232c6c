import "@/config/i18n";
import { Inter_300Light } from "@expo-google-fonts/inter/300Light";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/app/CrashBoundary";
import { LockGate } from "@/components/lock/LockGate";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { createQueryClient } from "@/config/queryClient";
import { COLORS } from "@/constants/theme";
import type { Device } from "@/device/types";
import { useApplyLanguage } from "@/hooks/useApplyLanguage";
import { getLaunchQueryOptions } from "@/hooks/useLaunch";
import { ServicesContext } from "@/hooks/useServices";
import { LibraryGate } from "@/navigation/LibraryGate";
import { createServices } from "@/services/createServices";
import { startServices } from "@/services/launch";

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device: Device }): ReactElement | null {
	const [services] = useState(() => createServices(device));
	const [queryClient] = useState(createQueryClient);
	const [areFontsLoaded, fontError] = useFonts({ Inter_300Light, Inter_400Regular, Inter_700Bold });
	const isReady = areFontsLoaded || fontError !== null;
	useApplyLanguage(services.preferences);

	useEffect(() => startServices(services), [services]);

	// The library opens while the fonts load and the user enters the code.
	useEffect(() => {
		void queryClient.prefetchQuery(getLaunchQueryOptions(services));
	}, [queryClient, services]);

	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!isReady) return null;
	return (
		<GestureHandlerRootView style={styles.root}>
			<StatusBar style="light" />
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<ServicesContext value={services}>
						<QueryClientProvider client={queryClient}>
							<LockGate>
								<CrashBoundary>
									<OverlayHost>
										<LibraryGate />
									</OverlayHost>
								</CrashBoundary>
								<ToastHost />
							</LockGate>
						</QueryClientProvider>
					</ServicesContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, backgroundColor: COLORS.page },
});
