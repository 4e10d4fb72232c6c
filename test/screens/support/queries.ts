import { setTimeout } from "node:timers/promises";
import { act, fireEvent, getDefaultNormalizer, screen } from "@testing-library/react-native";
import { unstable_IdlePriority, unstable_scheduleCallback } from "scheduler";

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 25;
const MAX_LATE_POLL_COUNT = 200;
const LAYOUT = { x: 0, y: 0, width: 390, height: 844 };

const measuredElements = new WeakSet();

/** The test renderer has no layout engine, so each new view receives the size of the screen. */
function dispatchLayoutEvents() {
	const elements = screen.UNSAFE_root.findAll(
		(element) =>
			typeof element.type === "string" && element.props.onLayout && !measuredElements.has(element),
	);
	const handlers = elements.map((element) => element.props.onLayout);
	for (const element of elements) measuredElements.add(element);
	for (const onLayout of handlers) act(() => void onLayout({ nativeEvent: { layout: LAYOUT } }));
}

/** An element appears before its effects have run, and those subscribe to native events. */
function waitForPendingEffects() {
	return new Promise((resolve) => unstable_scheduleCallback(unstable_IdlePriority, resolve));
}

/** Polls until `getValue` returns a truthy value, and returns that value. */
export async function waitUntil<Value>(description: string, getValue: () => Value) {
	const deadline = process.uptime() + TIMEOUT_MS / 1000;
	// With a cold cache, transforming a lazy module can block the process until after the deadline.
	let latePollCount = 0;
	while (process.uptime() < deadline || latePollCount++ < MAX_LATE_POLL_COUNT) {
		await waitForPendingEffects();
		dispatchLayoutEvents();
		const value = getValue();
		if (value) return value;
		await setTimeout(POLL_INTERVAL_MS);
	}
	const texts = screen.queryAllByText(/./).flatMap(({ children }) => children);
	const visibleText = texts.filter((text) => typeof text === "string").join(" | ");
	throw new Error(`Timed out waiting for ${description}. The screen shows: ${visibleText}`);
}

/** Adds the labels and texts of `node` and its descendants to `names`, and returns its own text. */
function collectNames(node, names: string[]): string {
	if (typeof node === "string") return node;
	const text = (node.children ?? []).map((child) => collectNames(child, names)).join("");
	if (node.type === "Text") names.push(text);
	names.push(node.props["aria-label"] ?? node.props.accessibilityLabel ?? "");
	return text;
}

/** A query takes many times longer than this test, and so would delay the app while it is polled. */
function isNameRendered(name: string | RegExp) {
	const names: string[] = [];
	for (const root of [screen.toJSON() ?? []].flat()) collectNames(root, names);
	return names
		.map(getDefaultNormalizer())
		.some((candidate) => (typeof name === "string" ? candidate === name : name.test(candidate)));
}

export function findText(text: string | RegExp) {
	return waitUntil(
		`the text ${text}`,
		() => isNameRendered(text) && screen.queryAllByText(text)[0],
	);
}

export function queryButton(name: string | RegExp) {
	if (!isNameRendered(name)) return null;
	return screen.queryByRole(/^(button|checkbox)$/, { name, disabled: false });
}

export function findButton(name: string | RegExp) {
	return waitUntil(`the button ${name}`, () => queryButton(name));
}

/** Presses the buttons with these accessible names, in order. */
export async function pressButtons(...names: (string | RegExp)[]) {
	for (const name of names) fireEvent.press(await findButton(name));
}

export async function enterText(label: string, text: string) {
	const field = await waitUntil(`the field ${label}`, () => screen.queryByLabelText(label));
	fireEvent.changeText(field, text);
}
