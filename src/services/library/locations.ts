import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { getCandidateKeyPrefix, NameRegistry } from "./names";
import { countRows, selectValues } from "./sql";
import type { DocumentLocation } from "./types";

const MAX_CODE_POINT = "\u{10FFFF}";

/** The value of the `parentId` column, within which document names are unique. */
export function getParentId(location: DocumentLocation): string {
	return location.folderId ?? location.categoryId;
}

export async function assertLocationExists(
	connection: SqlConnection,
	{ categoryId, folderId }: DocumentLocation,
): Promise<void> {
	const rowCount = folderId
		? await countRows(connection, "folders", "categoryId = ? AND id = ?", [categoryId, folderId])
		: await countRows(connection, "categories", "id = ?", [categoryId]);
	if (rowCount === 0) {
		throw new AppError(
			"library.errors.locationNotFound",
			`No location has categoryId ${categoryId} and folderId ${folderId}`,
		);
	}
}

/** Returns a registry that holds the names of the documents directly in `location`. */
export async function readDocumentNames(
	connection: SqlConnection,
	location: DocumentLocation,
): Promise<NameRegistry> {
	const source = "documents WHERE parentId = ?";
	const nameKeys = await selectValues<string>(connection, "nameKey", source, [
		getParentId(location),
	]);
	return new NameRegistry(new Set(nameKeys));
}

/** Returns `name`, with a numeric suffix when another document in `location` has that name. */
export async function findUniqueDocumentName(
	connection: SqlConnection,
	location: DocumentLocation,
	name: string,
	ownNameKey?: string,
): Promise<string> {
	const prefix = getCandidateKeyPrefix(name);
	const usedKeys = await selectValues<string>(
		connection,
		"nameKey",
		"documents WHERE parentId = ? AND nameKey BETWEEN ? AND ? AND nameKey IS NOT ?",
		[getParentId(location), prefix, prefix + MAX_CODE_POINT, ownNameKey ?? null],
	);
	return new NameRegistry(new Set(usedKeys)).reserveName(name);
}
