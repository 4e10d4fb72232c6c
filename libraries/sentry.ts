export {
	captureException,
	captureMessage,
	init,
	reactNativeErrorHandlersIntegration,
} from "@sentry/react-native";
