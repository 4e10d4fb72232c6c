import { splitGraphemes } from "unicode-segmenter/grapheme";

/** Replaces the middle of `text` with an ellipsis, and keeps `keptFraction` of its characters. */
export function shortenMiddle(text: string, keptFraction: number): string {
	if (keptFraction >= 1) return text;
	const graphemes = [...splitGraphemes(text)];
	const sideLength = Math.max(1, Math.floor((graphemes.length * keptFraction) / 2));
	const start = graphemes.slice(0, sideLength).join("");
	const cutIndex = graphemes.length - sideLength;
	// The end starts with a whole word, unless that costs over half of it.
	const spaceIndex = graphemes.indexOf(" ", cutIndex - 1);
	const isSpaceNear = spaceIndex >= 0 && spaceIndex < cutIndex + sideLength / 2;
	const end = graphemes.slice(isSpaceNear ? spaceIndex : cutIndex).join("");
	return `${start.trimEnd()}…${end.trimStart()}`;
}
