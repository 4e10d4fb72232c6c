// Load this module with `import()`, so that a launch does not evaluate it.

export { compareBackup, readBackupFilePaths, restoreBackup } from "../restore/restoreBackup";
export { sortSources } from "./openBackup";
export { writeArchive } from "./writeArchive";
