// JSON escapes each quote inside a string, and allows no letter after a closing one. This pattern
// therefore matches only between two objects of an array.
const ROW_BOUNDARY = /\},\{"[a-z]/;
const MIN_SLICE_LENGTH = 64 * 1024;

type JsonObject = Record<string, unknown>;

/**
 * Parses a JSON object of large arrays in slices, because one `JSON.parse` of many megabytes blocks
 * the thread. It cuts the text between two rows, and closes and reopens their array. Text that has
 * no such boundary, such as indented JSON, is parsed in one piece.
 */
export class SlicedJsonParser {
	private readonly members = new Map<string, unknown>();
	private pendingText = "";
	private openArray: unknown[] | null = null;
	private isSliceable = true;

	appendText(text: string): void {
		this.pendingText += text;
		if (!this.isSliceable || this.pendingText.length < MIN_SLICE_LENGTH) return;
		const boundary = ROW_BOUNDARY.exec(text);
		if (!boundary) return;
		const commaIndex = this.pendingText.length - text.length + boundary.index + 1;
		try {
			const slice = JSON.parse(`${this.pendingText.slice(0, commaIndex)}]}`);
			this.openArray = this.addSlice(slice) as unknown[];
			this.pendingText = `{"":[${this.pendingText.slice(commaIndex + 1)}`;
		} catch {
			// The boundary is in a nested array, or the text is invalid and `getResult` throws.
			this.isSliceable = false;
		}
	}

	/** Throws a `SyntaxError` when the text is not valid JSON. */
	getResult(): unknown {
		const slice = JSON.parse(this.pendingText);
		if (!this.openArray) return slice;
		this.addSlice(slice);
		return Object.fromEntries(this.members);
	}

	/** The member with the empty key continues the open array. Returns the last member. */
	private addSlice(slice: JsonObject): unknown {
		let lastMember: unknown = this.openArray;
		for (const [key, value] of Object.entries(slice)) {
			if (key === "" && this.openArray) {
				for (const row of value as unknown[]) this.openArray.push(row);
			} else {
				this.members.set(key, value);
				lastMember = value;
			}
		}
		return lastMember;
	}
}
