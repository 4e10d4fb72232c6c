// Load this module with `import()`: it evaluates zip.js.
export { inspectArchive, restoreArchive, unpackArchive } from "./restoreArchive";
export { writeArchive } from "./writeArchive";
