// Chromium takes 5 ms to write a file, and a tenth of that to create an empty one. In the browser,
// a generated file is therefore an empty link, whose name identifies its content.

const LINK_NAME_PATTERN = /^(copy|distinct)-(\w+)-([\w-]+)\.jpg$/;

export const SAMPLE_DIRECTORY = "samples";

export interface SampleLink {
	sampleName: string;
	/** Follows the bytes of the sample, where a JPEG decoder ignores it. */
	suffix: string;
}

export function createLinkName(
	kind: "copy" | "distinct",
	sampleName: string,
	uuid: string,
): string {
	return `${kind}-${sampleName}-${uuid}.jpg`;
}

export function parseLinkName(name: string): SampleLink | null {
	const [, kind, sampleName, uuid] = LINK_NAME_PATTERN.exec(name) ?? [];
	return kind ? { sampleName, suffix: kind === "distinct" ? uuid : "" } : null;
}
