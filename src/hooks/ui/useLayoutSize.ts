import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "@/utils/size";

/** Returns the size of a view, zero before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
	const [size, setSize] = useState({ width: 0, height: 0 });
	return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
