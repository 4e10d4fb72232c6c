import "@/i18n";
import { act, render, screen } from "@testing-library/react-native";
import { ToastHost } from "@/components/ui/ToastHost";
import { showUndoToast } from "@/utils/toastStore";

jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.useFakeTimers();

test.each([
	[8000, false],
	[30_000, true],
])("Undo is offered for %i ms when the screen reader is on: %s", async (durationMs, isEnabled) => {
	render(<ToastHost isScreenReaderEnabled={async () => isEnabled} />);
	await act(async () => showUndoToast("Lease deleted", { onUndo: jest.fn() }));
	act(() => jest.advanceTimersByTime(durationMs - 1));
	expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
	act(() => jest.advanceTimersByTime(1));
	expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});
