// Load this module with `import()`: it evaluates zip.js.

export { compareBackup, readBackupFilePaths, restoreBackup } from "../restore/restoreBackup";
export { sortSources } from "./openBackup";
export { writeArchive } from "./writeArchive";
