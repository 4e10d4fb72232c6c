import type { DOCUMENT_TYPES } from "./documents";
import type { Random } from "./random";

export type DocumentKind = keyof typeof DOCUMENT_TYPES;
export type Situation = "onLightDesk" | "inHand" | "onWriting" | "outOfFrame";
export type SceneKind =
	DocumentKind | Situation | "backdrop" | "emptyDesk" | "flatbedScan" | "closeUp" | "screenshot";

const SCENE_FREQUENCIES: [SceneKind, number][] = [
	["sheet", 3],
	["stack", 3],
	["receipt", 2],
	["card", 1],
	["notebook", 2],
	["book", 2],
	["spread", 1],
	["onLightDesk", 2],
	["inHand", 2],
	["onWriting", 2],
	["outOfFrame", 1],
	["backdrop", 1],
	["emptyDesk", 4],
	["flatbedScan", 1],
	["closeUp", 3],
	["screenshot", 1],
];

/** Each kind, repeated by its frequency among the scenes. */
export const SCENE_KINDS = SCENE_FREQUENCIES.flatMap(([kind, count]) =>
	Array<SceneKind>(count).fill(kind),
);

/** One page of an open book is the subject only if the photo is framed closely on it. */
export function isBoundPage(kind: SceneKind): boolean {
	return kind === "book" || kind === "notebook";
}

export function pickDocumentKind(random: Random, kind: DocumentKind | Situation): DocumentKind {
	switch (kind) {
		case "onLightDesk":
		case "inHand":
			return random.pickItem(["card", "card", "card", "card", "receipt"]);
		case "onWriting":
			return random.pickItem(["receipt", "receipt", "card", "sheet"]);
		case "outOfFrame":
			return "sheet";
		default:
			return kind;
	}
}
