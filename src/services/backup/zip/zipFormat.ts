// The records are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.

export const SIGNATURES = {
	localHeader: 0x04034b50,
	directoryHeader: 0x02014b50,
	zip64End: 0x06064b50,
	zip64Locator: 0x07064b50,
	end: 0x06054b50,
};
export const METHODS = { store: 0, deflate: 8, deflate64: 9 };
export const LOCAL_HEADER_BYTES = 30;
export const ZIP64_FIELD_ID = 1;
/** In a count, a size or an offset, these mean that a ZIP64 record holds the value. */
export const MAX_UINT16 = 0xffff;
export const MAX_UINT32 = 0xffffffff;
