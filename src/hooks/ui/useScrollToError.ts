import { createContext, type RefObject, use, useEffect, useEffectEvent, useRef } from "react";
import type { NativeMethods, ScrollView, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { SPACING } from "@/theme/tokens";

/** Returns the function that removes the field again. */
type AddInvalidField = (field: View) => () => void;

export const InvalidFieldContext = createContext<AddInvalidField | null>(null);

function measureEdges(
	view: Pick<NativeMethods, "measureInWindow">,
): Promise<{ top: number; bottom: number }> {
	return new Promise((resolve) =>
		view.measureInWindow((_left, top, _width, height) => resolve({ top, bottom: top + height })),
	);
}

async function scrollToFirstField(
	scrollView: ScrollView | null,
	contentView: View | null,
	fields: View[],
): Promise<void> {
	const frameView = scrollView?.getNativeScrollRef();
	if (!frameView || !contentView || fields.length === 0) return;
	const [frame, content, ...fieldEdges] = await Promise.all(
		[frameView, contentView, ...fields].map(measureEdges),
	);
	const [{ top, bottom }] = fieldEdges.sort((first, second) => first.top - second.top);
	const keyboardHeight = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
	if (top >= frame.top && bottom <= frame.bottom - keyboardHeight) return;
	scrollView?.scrollTo({ y: Math.max(0, top - content.top - SPACING.md) });
}

/** `addInvalidField` is the value for the `InvalidFieldContext` around the scrolling content. */
export function useScrollToError(
	scrollRef: RefObject<ScrollView | null>,
	contentRef: RefObject<View | null>,
): { addInvalidField: AddInvalidField; scrollToError(): void } {
	const invalidFields = useRef(new Set<View>());

	function scrollToError(): void {
		void scrollToFirstField(scrollRef.current, contentRef.current, [...invalidFields.current]);
	}

	function addInvalidField(field: View): () => void {
		invalidFields.current.add(field);
		// The other invalid fields of the same submission are added in the same task.
		queueMicrotask(scrollToError);
		return () => void invalidFields.current.delete(field);
	}

	return { addInvalidField, scrollToError };
}

/** Returns the ref of a field that its form scrolls into view when it gets an error. */
export function useRevealOnError(hasError: boolean): RefObject<View | null> {
	const viewRef = useRef<View>(null);
	const addInvalidField = use(InvalidFieldContext);
	const addField = useEffectEvent((view: View) => addInvalidField?.(view));
	useEffect(() => {
		if (hasError && viewRef.current) return addField(viewRef.current);
	}, [hasError]);
	return viewRef;
}
