import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import { IS_IOS } from "../fakes/phone";
import { importLease, selectDocument } from "../support/actions";
import { findButton, findText, pressButtons, queryButton } from "../support/queries";

function pressHardwareBack() {
	act(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

if (!IS_IOS) {
	describe("Android's Back", () => {
		test("closes a sheet, then a selection, then the screen", async () => {
			await importLease();
			await selectDocument(/^Lease, /);
			await pressButtons("Move");
			await findButton("Close");

			pressHardwareBack();
			expect(await findButton("Cancel selection")).toBeOnTheScreen();
			pressHardwareBack();
			expect(await findButton("Sort")).toBeOnTheScreen();
			expect(queryButton("Cancel selection")).toBeNull();
			pressHardwareBack();
			expect(await findButton("Other, 1 document")).toBeOnTheScreen();
		});

		test("closes a dialog and keeps its screen", async () => {
			await pressButtons("Settings", "Connect Google Drive");
			await findButton("Continue");
			pressHardwareBack();
			expect(await findButton("Privacy code")).toBeOnTheScreen();
			expect(screen.queryByText("Continue")).toBeNull();
		});

		test("asks before it leaves an unsaved scan", async () => {
			await pressButtons("Add", "Scan", "Keep");
			pressHardwareBack();
			expect(await findText("Leave without saving?")).toBeOnTheScreen();
		});

		test("leaves the app from Home", async () => {
			const exitApp = jest.spyOn(BackHandler, "exitApp");
			await findButton("Add");
			pressHardwareBack();
			expect(exitApp).toHaveBeenCalledTimes(1);
		});
	});
}
