import { afterEach, expect, test, vi } from "vitest";
import {
	acceptUndoOffer,
	discardToasts,
	endUndoOffer,
	hideToast,
	showToast,
	showUndoToast,
} from "@/utils/toastStore";

function showOffer() {
	const offer = { onUndo: vi.fn(), onExpire: vi.fn() };
	showUndoToast("Lease deleted", offer);
	return offer;
}

afterEach(discardToasts);

test("an offer is undone once, and then never expires", () => {
	const { onUndo, onExpire } = showOffer();
	acceptUndoOffer();
	acceptUndoOffer();
	endUndoOffer();
	expect(onUndo).toHaveBeenCalledOnce();
	expect(onExpire).not.toHaveBeenCalled();
});

test("a new offer ends the previous one", () => {
	const { onExpire } = showOffer();
	showOffer();
	expect(onExpire).toHaveBeenCalledOnce();
});

test("another message does not end an offer", () => {
	const { onUndo } = showOffer();
	showToast("Saved");
	hideToast();
	acceptUndoOffer();
	expect(onUndo).toHaveBeenCalledOnce();
});
