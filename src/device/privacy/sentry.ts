import Constants from "expo-constants";
import {
	captureException,
	captureMessage,
	init,
	reactNativeErrorHandlersIntegration,
} from "leafkeep-libraries/sentry";
import { Platform } from "react-native";
import type { MonitoringClient, MonitoringFilter } from "./types";

export function startSentry(filterEvent: MonitoringFilter): MonitoringClient {
	init({
		dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
		release: `leafkeep@${Constants.expoConfig?.version}`,
		dist: Platform.OS,
		// The native SDKs bypass `beforeSend` and store unsent events. Without them, Sentry sends
		// each event with one `fetch` and drops it on failure.
		enableNative: false,
		defaultIntegrations: [reactNativeErrorHandlersIntegration()],
		maxBreadcrumbs: 0,
		attachStacktrace: false,
		sendClientReports: false,
		beforeSend: (event, hint) => filterEvent(event, hint.originalException),
	});
	return { captureException, captureMessage };
}
