// The modules that need the PDF library. Load them with `import()`, so that launch does not.

export { getPageSize } from "./reading/pageGeometry";
export { parsePdf } from "./reading/parsePdf";
export { listShrinkableImages } from "./shrinking/pdfImages";
export { assemblePdf } from "./writing/assemblePdf";
export { serializeGraph } from "./writing/serializeGraph";
