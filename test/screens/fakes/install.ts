// Replaces the native side of each library. The libraries' JavaScript and the app's adapters run
// unchanged. Import this module before any module of the app.
import { setTimeout } from "node:timers";
import "react-native-gesture-handler/jestSetup";
import { NativeModules, Platform } from "react-native";
import { ExpoCryptoAES } from "./aes";
import { CameraView, DocumentScanner, ExpoCamera } from "./capture";
import { DATE_PICKER_MODULES } from "./datePicker";
import { ExponentFileSystem, FileSystem, ReactNativeBlobUtil } from "./fileSystem";
import { ExpoDevice, ExpoWebBrowser, fetch, RNCNetInfo, SERVER_URL } from "./network";
import { defineAsync, IS_IOS } from "./phone";
import { ExpoDocumentPicker, ExponentImagePicker } from "./pickers";
import { ExpoLinking, IncomingShares } from "./receiving";
import { ExpoImageManipulator, NativePdfUtil, RNViewShot } from "./rendering";
import { deleteMissingFeatures } from "./runtime";
import { ExpoSharing, RNShare } from "./sharing";
import { ExpoCrypto, ExpoSecureStore, ExpoSQLite } from "./storage";
import { ExpoClipboard, ExpoMlkitOcr } from "./text";
import { ExpoKeepAwake, ExpoScreenCapture } from "./window";

jest.unmock("expo-file-system/legacy");
jest.unmock("react-native/Libraries/AppState/AppState");
jest.unmock("react-native/Libraries/Linking/Linking");
jest.mock("react-native-mmkv", () => require("./storage"));
jest.mock("react-native/Libraries/Utilities/codegenNativeComponent", () => ({
	__esModule: true,
	default: (name: string) => require("./rendering")[name] ?? name,
}));
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
	...jest.requireActual("react-native/Libraries/ReactNative/RendererImplementation"),
	// The test renderer assigns no view tags.
	findNodeHandle: (view) => (view ? 1 : null),
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const measureLayout = () => ({ x: 0, y: 0, width: 390, height: 844 });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: measureLayout,
		measureFirstChildLayout: measureLayout,
		measureItemLayout: () => ({ ...measureLayout(), height: 80 }),
	};
});
jest.mock("expo-constants", () => ({
	__esModule: true,
	...jest.requireActual("expo-constants"),
	default: { expoConfig: require("../../../app.json").expo },
}));
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("react-native-reanimated", () => {
	const reanimated = jest.requireActual("react-native-reanimated");
	// The real hook warns that the test renderer has no native scroll view.
	return { __esModule: true, ...reanimated, useScrollOffset: () => reanimated.useSharedValue(0) };
});
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

const EXPO_MODULES = {
	ExpoCamera,
	ExpoClipboard,
	ExpoCrypto,
	ExpoCryptoAES,
	ExpoDocumentPicker,
	ExpoImageManipulator,
	ExpoKeepAwake,
	ExpoMlkitOcr,
	ExponentFileSystem,
	ExponentImagePicker,
	ExpoScreenCapture,
	ExpoSecureStore,
	ExpoLinking,
	ExpoSharing: { ...ExpoSharing, ...IncomingShares },
	ExpoSQLite,
	ExpoDevice,
	ExpoWebBrowser,
	FileSystem,
};

function overrideExpoLookup(functionName: string, fakes: object) {
	const expoModulesCore = require("expo-modules-core");
	const getDefault = expoModulesCore[functionName];
	expoModulesCore[functionName] = (name: string) => fakes[name] ?? getDefault(name);
}

overrideExpoLookup("requireNativeModule", EXPO_MODULES);
overrideExpoLookup("requireOptionalNativeModule", EXPO_MODULES);
overrideExpoLookup("requireNativeViewManager", { ExpoCamera: CameraView });

const REACT_NATIVE_MODULES = {
	...DATE_PICKER_MODULES,
	AppState: {
		getConstants: () => ({ initialAppState: "active" }),
		getCurrentAppState: jest.fn(),
		addListener: jest.fn(),
		removeListeners: jest.fn(),
	},
	DocumentScanner,
	LinkingManager: { addListener: jest.fn(), removeListeners: jest.fn() },
	NativePdfUtil,
	ReactNativeBlobUtil,
	RNCNetInfo,
	RNShare,
	RNViewShot,
};

Object.defineProperties(NativeModules, Object.getOwnPropertyDescriptors(REACT_NATIVE_MODULES));
deleteMissingFeatures();
// React captures a stack for each element, and Jest raises its length to 100 frames.
Error.stackTraceLimit = 10;
Object.assign(globalThis, {
	fetch,
	// The preset's mock function records each call, and React calls it for every component.
	performance: { now: Date.now },
	requestIdleCallback: defineAsync((callback) => callback()),
	// The app's cache timers run for minutes and must not keep the test process alive.
	setTimeout: (...args) => setTimeout(...args).unref(),
});
Object.defineProperty(Platform, "Version", { value: IS_IOS ? "26.0" : 36 });
process.env.EXPO_PUBLIC_BACKUP_SERVER_URL = SERVER_URL;
delete process.env.EXPO_PUBLIC_SENTRY_DSN;
