import type { FileSystem, SqlConnection } from "@/device/core/types";
import { mapConcurrently } from "@/utils/mapConcurrently";
import { getRetainedPaths, LIBRARIES_DIRECTORY, SOURCES_DIRECTORY } from "./paths";
import type { PageSource, StoredFile } from "./types";

/** A stored file that may not have reached the disk yet, and the files that it was made from. */
export interface UnverifiedFile {
	/** Relative to the library directory. */
	path: string;
	/** Where the source was when it was copied. */
	sourcePath: string;
	fallback?: PageSource | null;
	/** The stored files that it was made from. The sweep spares them, even once they are deleted. */
	originalPaths: string[];
}

interface UnverifiedFileRow extends UnverifiedFile {
	retainedBytes: number;
}

interface SourceMove {
	originalPath: string;
	retainedPath: string;
}

/** A source that is a file of the library stays in place. */
function listMoves({ path, sourcePath, fallback }: UnverifiedFile): SourceMove[] {
	const retainedPaths = getRetainedPaths(path);
	const moves = [{ originalPath: sourcePath, retainedPath: retainedPaths.source }];
	if (fallback && fallback.sourcePath !== sourcePath) {
		moves.push({ originalPath: fallback.sourcePath, retainedPath: retainedPaths.fallback });
	}
	return moves.filter(({ originalPath }) => !originalPath.startsWith(`${LIBRARIES_DIRECTORY}/`));
}

export async function addRetainedBytes(
	fileSystem: FileSystem,
	file: UnverifiedFile,
): Promise<UnverifiedFileRow> {
	let retainedBytes = 0;
	for (const { originalPath } of listMoves(file)) {
		retainedBytes += (await fileSystem.getFileSize(originalPath)) ?? 0;
	}
	return { ...file, retainedBytes };
}

/** Returns a row for each of the recovered `files` whose source is still retained. */
export async function findRetainedSources(
	fileSystem: FileSystem,
	files: StoredFile[],
): Promise<UnverifiedFileRow[]> {
	const names = new Set(await fileSystem.listDirectory(SOURCES_DIRECTORY));
	return files
		.filter(({ path }) => names.has(path))
		.map(({ path, sizeBytes }) => ({
			path,
			sourcePath: getRetainedPaths(path).source,
			originalPaths: [],
			retainedBytes: sizeBytes,
		}));
}

export async function insertUnverifiedFiles(
	connection: SqlConnection,
	files: UnverifiedFileRow[],
): Promise<void> {
	if (files.length === 0) return;
	await connection.execute(
		`INSERT OR IGNORE INTO unverifiedFiles
		SELECT value ->> 'path', value ->> 'sourcePath', value ->> 'fallback',
			value -> 'originalPaths', value ->> 'retainedBytes', ?
		FROM json_each(?)`,
		[Date.now(), JSON.stringify(files)],
	);
}

/**
 * Moves the sources of `files` to `SOURCES_DIRECTORY`. A move keeps the data blocks that have
 * reached the disk, which a copy would not. A source that is gone or cannot be moved is skipped.
 */
export async function adoptSources(fileSystem: FileSystem, files: UnverifiedFile[]): Promise<void> {
	const moves = files.flatMap(listMoves);
	if (moves.length === 0) return;
	await fileSystem.createDirectory(SOURCES_DIRECTORY).catch(() => undefined);
	await mapConcurrently(moves, ({ originalPath, retainedPath }) =>
		fileSystem.moveFile(originalPath, retainedPath).catch(() => undefined),
	);
}
