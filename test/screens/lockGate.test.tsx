import "@/i18n";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import {
	AccessibilityInfo,
	BackHandler,
	DeviceEventEmitter,
	Keyboard,
	Platform,
	ScrollView,
	Text,
	View,
} from "react-native";
import { useReducedMotion, withSequence } from "react-native-reanimated";
import { Dialog } from "@/components/ui/Dialog";
import { OverlayHost } from "@/components/ui/OverlayHost";
import { ToastHost } from "@/components/ui/ToastHost";
import { LockGate } from "@/features/lock/components/LockGate";
import { useHardwareBack } from "@/hooks/ui/useHardwareBack";
import { ServicesContext } from "@/hooks/useServices";
import { LockService } from "@/services/lock/LockService";
import { hideToast, showToast } from "@/utils/toastStore";
import { createCoreDevice } from "../support/devices/core";
import { createPrivacyDevice } from "../support/devices/privacy";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	useReducedMotion: jest.fn(),
	withSequence: jest.fn(),
}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);

const CODE = "2580";
const WRONG_CODE = "1111";
const describeOnAndroid = Platform.OS === "android" ? describe : () => {};

let device: ReturnType<typeof createDevice>;
let lock: LockService;

function AppSwitcherProtection() {
	return <View testID="appSwitcherProtection" />;
}

function createDevice() {
	const core = createCoreDevice();
	const playErrorHaptic = jest.fn(async () => {});
	return { ...core, ...createPrivacyDevice(core), playErrorHaptic, AppSwitcherProtection };
}

function Gate({ children }) {
	return (
		<ServicesContext value={{ device, lock }}>
			<LockGate>
				<OverlayHost>{children}</OverlayHost>
				<ToastHost />
			</LockGate>
		</ServicesContext>
	);
}

function BackConsumer({ onBack }) {
	useHardwareBack(onBack);
	return null;
}

function renderUnlocked(content = <Text>Lease</Text>) {
	render(content, { wrapper: Gate });
}

function renderLocked(content?) {
	renderUnlocked(content);
	act(() => lock.lockApp());
	const layout = { width: 390, height: 844 };
	fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), "layout", { nativeEvent: { layout } });
}

async function enterCode(code) {
	for (const digit of code) {
		await act(async () => fireEvent.press(screen.getByRole("button", { name: digit })));
	}
}

function pressBack() {
	act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

beforeEach(async () => {
	jest.clearAllMocks();
	hideToast();
	device = createDevice();
	lock = new LockService({ device });
	await lock.loadStatus();
	await lock.setCode(CODE);
});

afterEach(() => device.dispose());

describe("a wrong code", () => {
	test("plays a haptic", async () => {
		renderLocked();
		await enterCode(WRONG_CODE);
		expect(device.playErrorHaptic).toHaveBeenCalledTimes(1);
	});

	test("is announced, with the tries left from the third", async () => {
		renderLocked();
		for (let index = 0; index < 5; index++) await enterCode(WRONG_CODE);
		expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
			"Wrong code.",
			"Wrong code.",
			"Wrong code. 2 tries left.",
			"Wrong code. 1 try left.",
			"Too many attempts. Try again in 30 s.",
		]);
	});

	test.each([
		[1, false],
		[0, true],
	])("starts %i shake animations when reduced motion is %s", async (shakeCount, isReduced) => {
		useReducedMotion.mockReturnValue(isReduced);
		renderLocked();
		await enterCode(WRONG_CODE);
		expect(withSequence).toHaveBeenCalledTimes(shakeCount);
	});
});

test("locked content stays mounted but is hidden from screen readers", () => {
	renderLocked();
	expect(screen.queryByText("Lease")).toBeNull();
	expect(screen.getByText("Lease", { includeHiddenElements: true })).not.toBeVisible();
});

test("a toast is not announced until the app is unlocked", async () => {
	renderLocked();
	act(() => showToast("Saved Lease"));
	expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
	await enterCode(CODE);
	expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Saved Lease");
});

test("a keyboard that a hidden field opens is dismissed", () => {
	const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
	renderLocked();
	dismissKeyboard.mockClear();
	act(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
	expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe("a hardware keyboard", () => {
	/** `fireEvent` has no capture phase and skips views that take no touches. */
	function callAncestorHandlers(handlerName: string, event: object) {
		let element = screen.getByText("Lease", { includeHiddenElements: true });
		for (; element; element = element.parent) {
			if (typeof element.type === "string") element.props[handlerName]?.(event);
		}
	}

	test.each([
		["cannot press locked content", renderLocked, 1],
		["can press unlocked content", renderUnlocked, 0],
	])("%s", (_description, renderContent, stopCount) => {
		const stopPropagation = jest.fn();
		renderContent();
		callAncestorHandlers("onClickCapture", { stopPropagation });
		expect(stopPropagation).toHaveBeenCalledTimes(stopCount);
	});

	test("cannot keep the focus in a locked field", () => {
		const blur = jest.fn();
		renderLocked();
		callAncestorHandlers("onFocus", { target: { blur } });
		expect(blur).toHaveBeenCalledTimes(1);
	});
});

test("the app switcher is protected only while a code is set", async () => {
	renderUnlocked();
	expect(screen.getByTestId("appSwitcherProtection")).toBeOnTheScreen();
	await act(() => lock.removeCode(CODE));
	expect(screen.queryByTestId("appSwitcherProtection")).toBeNull();
});

describeOnAndroid("Back on the lock screen", () => {
	test("leaves the app", () => {
		const exitApp = jest.spyOn(BackHandler, "exitApp");
		renderLocked(<BackConsumer onBack={() => {}} />);
		pressBack();
		expect(exitApp).toHaveBeenCalledTimes(1);
	});

	test("does not close a dialog that was open", () => {
		const onClose = jest.fn();
		renderLocked(<Dialog title="Rename" onClose={onClose} />);
		pressBack();
		expect(onClose).not.toHaveBeenCalled();
	});

	test.each([
		["dialog", (onBack) => <Dialog title="Rename" onClose={onBack} />],
		["handler", (onBack) => <BackConsumer onBack={onBack} />],
	])("reaches a %s added under the lock only after unlocking", async (_name, createContent) => {
		const onBack = jest.fn();
		renderLocked();
		screen.rerender(createContent(onBack));
		pressBack();
		expect(onBack).not.toHaveBeenCalled();
		await enterCode(CODE);
		pressBack();
		expect(onBack).toHaveBeenCalledTimes(1);
	});
});
