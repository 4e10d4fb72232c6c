import "@/i18n";
import { Inter_300Light } from "@expo-google-fonts/inter/300Light";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { type QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentType, type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { CrashBoundary } from "@/components/app/CrashBoundary";
import { ThemeRoot } from "@/components/app/ThemeRoot";
import { DoubleTapGuard } from "@/components/ui/DoubleTapGuard";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { ToastHost } from "@/components/ui/ToastHost";
import type { Device } from "@/device/types";
import { LockGate } from "@/features/lock/components/LockGate";
import { invalidateLibraryQueries } from "@/hooks/invalidation";
import { createQueryClient } from "@/hooks/queryClient";
import { useApplyLanguage } from "@/hooks/useApplyLanguage";
import { ServicesContext } from "@/hooks/useServices";
import { LibraryGate } from "@/navigation/LibraryGate";
import { createServices, type Services } from "@/services/createServices";

void SplashScreen.preventAutoHideAsync();

/**
 * Starts the services and returns the root component. Android mounts that component again for each
 * new activity, in the same JavaScript runtime, and two sets of services would corrupt the library.
 */
export function createApp(device: Device): ComponentType {
	const services = createServices(device);
	const queryClient = createQueryClient(services);
	services.library.subscribe((change) => invalidateLibraryQueries(queryClient, change));
	// The library opens while the fonts load and the user enters the code.
	void services.launcher.startApp();
	return () => <App services={services} queryClient={queryClient} />;
}

interface AppProps {
	services: Services;
	queryClient: QueryClient;
}

function App({ services, queryClient }: AppProps): ReactElement | null {
	const [areFontsLoaded, fontError] = useFonts({ Inter_300Light, Inter_400Regular, Inter_700Bold });
	const isReady = areFontsLoaded || fontError !== null;
	useApplyLanguage(services.preferences);

	useEffect(() => {
		if (isReady) SplashScreen.hide();
	}, [isReady]);

	if (!isReady) return null;
	const toasts = <ToastHost isScreenReaderEnabled={services.device.isScreenReaderEnabled} />;
	return (
		<ServicesContext value={services}>
			<QueryClientProvider client={queryClient}>
				<ThemeRoot>
					<GestureHandlerRootView
						onTouchStart={() => services.text.background.pauseForInteraction()}
					>
						<SafeAreaProvider initialMetrics={initialWindowMetrics}>
							<KeyboardProvider>
								<LockGate>
									<services.device.PdfThumbnailHost />
									<CrashBoundary>
										<OverlayHost foreground={toasts}>
											<LibraryGate />
										</OverlayHost>
									</CrashBoundary>
								</LockGate>
							</KeyboardProvider>
						</SafeAreaProvider>
						<DoubleTapGuard />
					</GestureHandlerRootView>
				</ThemeRoot>
			</QueryClientProvider>
		</ServicesContext>
	);
}
