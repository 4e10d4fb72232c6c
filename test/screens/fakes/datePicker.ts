// The Android modules of @react-native-community/datetimepicker.
import assert from "node:assert/strict";

let closeDialog: ((result: object) => void) | undefined;

export function isDateDialogOpen() {
	return closeDialog !== undefined;
}

/** Presses OK with `date` selected, or Cancel without one. */
export function answerDateDialog(date?: Date) {
	closeDialog?.(
		date
			? { action: "dateSetAction", timestamp: date.getTime(), utcOffset: 0 }
			: { action: "dismissedAction" },
	);
	closeDialog = undefined;
}

export const DATE_PICKER_MODULES = {
	RNCDatePicker: {
		open({ value }) {
			assert(Number.isFinite(value), `value must be a timestamp, but is ${value}`);
			return new Promise((resolve) => {
				// A second call only updates the open dialog, and its promise never settles.
				closeDialog ??= resolve;
			});
		},
		dismiss: async () => answerDateDialog(),
	},
	RNCMaterialDatePicker: {},
	RNCMaterialTimePicker: {},
	RNCTimePicker: {},
};
