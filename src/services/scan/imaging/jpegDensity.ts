/** A start-of-image marker, then an APP0 segment of 16 bytes with the identifier "JFIF". */
const JFIF_PREFIX = [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46, 0x49, 0x46, 0x00];
const JFIF_HEADER_LENGTH = 20;
const UNIT_OFFSET = 13;
const HORIZONTAL_DENSITY_OFFSET = 14;
const VERTICAL_DENSITY_OFFSET = 16;
const UNIT_DOTS_PER_INCH = 1;

function getJfifHeader(jpegBytes: Uint8Array): DataView | null {
	const hasHeader =
		jpegBytes.length >= JFIF_HEADER_LENGTH &&
		JFIF_PREFIX.every((byte, index) => jpegBytes[index] === byte);
	return hasHeader
		? new DataView(jpegBytes.buffer, jpegBytes.byteOffset, JFIF_HEADER_LENGTH)
		: null;
}

/** Returns the dots per inch in the JFIF header of `jpegBytes`, or null if it has none. */
export function readJpegDensity(jpegBytes: Uint8Array): number | null {
	const header = getJfifHeader(jpegBytes);
	if (header?.getUint8(UNIT_OFFSET) !== UNIT_DOTS_PER_INCH) return null;
	return header.getUint16(HORIZONTAL_DENSITY_OFFSET);
}

/** Sets the density in the JFIF header of `jpegBytes`, in place. */
export function writeJpegDensity(jpegBytes: Uint8Array, dpi: number): void {
	const header = getJfifHeader(jpegBytes);
	if (!header) return;
	const density = Math.max(1, Math.round(dpi));
	header.setUint8(UNIT_OFFSET, UNIT_DOTS_PER_INCH);
	header.setUint16(HORIZONTAL_DENSITY_OFFSET, density);
	header.setUint16(VERTICAL_DENSITY_OFFSET, density);
}
