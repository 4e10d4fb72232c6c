import "@/config/i18n";
import "react-native-gesture-handler/jestSetup";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { createQueryClient } from "@/config/queryClient";
import { ServicesContext } from "@/hooks/useServices";
import { ScannerScreen } from "@/screens/ScannerScreen";
import { ScanService } from "@/services/scan/ScanService";
import type { ServiceContext } from "@/services/types";
import { createCoreDevice, type NodeCoreDevice } from "../support/devices/core";
import { createScanDevice, type NodeScanDevice } from "../support/devices/scan";
import { createContext } from "../support/library";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
	...jest.requireActual("react-native-reanimated"),
	__esModule: true,
	// The real hook warns that the test renderer has no native scroll view.
	useScrollOffset: () => jest.requireActual("react-native-reanimated").useSharedValue(0),
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);

const Stack = createNativeStackNavigator();

let context: ServiceContext<NodeCoreDevice & NodeScanDevice>;
let scanPages: jest.SpyInstance;

beforeEach(() => {
	const core = createCoreDevice();
	context = createContext({ ...core, ...createScanDevice(core) });
	scanPages = jest.spyOn(context.device.systemScanner, "scanPages");
});

afterEach(() => context.device.dispose());

async function openScanner() {
	const queryClient = createQueryClient();
	// A finite gcTime leaves a timer that keeps Jest running.
	queryClient.setDefaultOptions({
		mutations: { networkMode: "always", gcTime: Number.POSITIVE_INFINITY },
	});
	const scan = new ScanService(context);
	const draftId = scan.startDraft(null);
	await scan.renderQueue.stop();
	await renderAsync(
		<GestureHandlerRootView>
			<ServicesContext value={{ ...context, scan }}>
				<QueryClientProvider client={queryClient}>
					<OverlayHost>
						<NavigationContainer>
							<Stack.Navigator screenOptions={{ headerShown: false }}>
								<Stack.Screen
									name="Scanner"
									component={ScannerScreen}
									initialParams={{ draftId }}
								/>
							</Stack.Navigator>
						</NavigationContainer>
					</OverlayHost>
				</QueryClientProvider>
			</ServicesContext>
		</GestureHandlerRootView>,
	);
}

function findButton(name) {
	return screen.findByRole("button", { name }, { timeout: 30_000 });
}

function writeScannedPage() {
	return context.device.writeCapturedFile("scanner", new Uint8Array(1));
}

test("a scanned page is reviewed, and Add page opens the system scanner again", async () => {
	await writeScannedPage();
	await openScanner();
	await findButton("Keep");
	scanPages.mockReturnValue(new Promise(() => undefined));
	fireEvent.press(await findButton("Add page"));
	await findButton("Open scanner");

	expect(scanPages).toHaveBeenCalledTimes(2);
});

test("several scanned pages are all kept", async () => {
	await writeScannedPage();
	await writeScannedPage();
	await openScanner();

	expect(await findButton("Remove page 2")).toBeOnTheScreen();
});

test("the built-in camera replaces a system scanner that fails", async () => {
	scanPages.mockRejectedValue(new Error("document scan error"));
	await openScanner();

	expect(await findButton("Take photo")).toBeOnTheScreen();
});

test.each([
	["is cancelled", Promise.resolve([])],
	["never settles", new Promise(() => undefined)],
])("the built-in camera is offered when the system scanner %s", async (_outcome, result) => {
	scanPages.mockReturnValue(result);
	await openScanner();
	fireEvent.press(await findButton("Use built-in camera"));

	expect(await findButton("Take photo")).toBeOnTheScreen();
});

test("the setting selects the built-in camera", async () => {
	context.preferences.setState({ scanner: "builtIn" });
	await openScanner();
	await findButton("Take photo");

	expect(scanPages).not.toHaveBeenCalled();
});

test("the system scanner opens once the permission is granted in the settings", async () => {
	scanPages.mockReturnValue(new Promise(() => undefined));
	context.device.requestCameraPermission = async () => false;
	await openScanner();
	await findButton("Open settings");
	expect(scanPages).not.toHaveBeenCalled();

	const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
	await act(async () => reportAppState("active"));
	await findButton("Open scanner");
	expect(scanPages).toHaveBeenCalledTimes(1);
});
