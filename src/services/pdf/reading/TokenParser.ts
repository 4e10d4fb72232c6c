import {
	CharCodes,
	type PDFContext,
	PDFInvalidObject,
	type PDFName,
	type PDFObject,
	PDFParser,
} from "leafkeep-libraries/pdf";
import { decodeLatin1 } from "../objects";

function createByteSet(characters: string): Uint8Array {
	return new Uint8Array(256).map((_, byte) =>
		Number(characters.includes(String.fromCharCode(byte))),
	);
}

const WHITESPACE = "\0\t\n\f\r ";
const IS_WHITESPACE = createByteSet(WHITESPACE);
const ENDS_NAME = createByteSet(`${WHITESPACE}()<>[]{}/%`);
const { Percent: PERCENT_SIGN } = CharCodes;
const END_OF_FILE_MARKER = Array.from("%%EOF", (character) => character.charCodeAt(0));

/** Replaces the most frequent steps of the library's parser, which make several calls for each byte. */
export class TokenParser extends PDFParser {
	private readonly namesByToken = new Map<string, PDFName>();

	constructor(
		protected readonly data: Uint8Array,
		protected override readonly context: PDFContext,
	) {
		super(data);
	}

	/** Returns a `PDFInvalidObject`, and stays at `offset`, when the object is malformed. */
	parseObjectAt(offset: number): PDFObject {
		this.bytes.moveTo(offset);
		try {
			return this.parseObject();
		} catch {
			this.bytes.moveTo(offset);
			return PDFInvalidObject.of(new Uint8Array(0));
		}
	}

	parseInteger(): number {
		this.skipWhitespaceAndComments();
		return this.parseRawInt();
	}

	protected override skipWhitespaceAndComments(): void {
		const { data, bytes } = this;
		let offset = bytes.offset();
		while (IS_WHITESPACE[data[offset]]) offset++;
		bytes.moveTo(offset);
		if (data[offset] === PERCENT_SIGN) super.skipWhitespaceAndComments();
	}

	protected override skipComment(): boolean {
		// An appended update can start on the line of this marker.
		return this.matchKeyword(END_OF_FILE_MARKER) || super.skipComment();
	}

	protected override matchKeyword(keyword: number[]): boolean {
		const { data, bytes } = this;
		const offset = bytes.offset();
		for (let index = 0; index < keyword.length; index++) {
			if (data[offset + index] !== keyword[index]) return false;
		}
		bytes.moveTo(offset + keyword.length);
		return true;
	}

	protected override parseName(): PDFName {
		const { data, bytes } = this;
		const start = bytes.offset();
		let end = start + 1;
		while (ENDS_NAME[data[end]] === 0) end++;
		const token = decodeLatin1(data.subarray(start, end));
		let name = this.namesByToken.get(token);
		if (!name) {
			name = super.parseName();
			this.namesByToken.set(token, name);
		}
		bytes.moveTo(end);
		return name;
	}
}
