// Reads the tree of native views, which is far smaller than the tree of components that a query of
// Testing Library walks.
import { screen } from "@testing-library/react-native";

function listViews(nodes) {
	return nodes
		.filter((node) => node?.props)
		.flatMap((view) => [view, ...listViews(view.children ?? [])]);
}

function getTextContent(node) {
	return typeof node === "string" ? node : (node.children ?? []).map(getTextContent).join("");
}

/** Includes the views that are hidden or disabled. */
export function hasLabelOrText(expectedText: string | RegExp) {
	return listViews([screen.toJSON()].flat())
		.flatMap((view) => [
			view.props["aria-label"] ?? view.props.accessibilityLabel,
			view.type === "Text" && getTextContent(view),
		])
		.filter(Boolean)
		.map((text) => text.trim().replace(/\s+/g, " "))
		.some((text) =>
			typeof expectedText === "string" ? text === expectedText : expectedText.test(text),
		);
}
