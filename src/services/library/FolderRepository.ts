import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import type { LibraryDatabase } from "./LibraryDatabase";
import type { LibraryFiles } from "./LibraryFiles";
import { assertLocationExists } from "./locations";
import { parseName } from "./names";
import { countRows, insertRows } from "./sql";
import { getNameColumns } from "./textKeys";
import type { Folder, FolderSummary } from "./types";

type FolderIdentity = Pick<Folder, "id" | "categoryId">;

async function assertNameAvailable(
	connection: SqlConnection,
	{ id, categoryId }: FolderIdentity,
	nameKey: string,
): Promise<void> {
	const condition = "categoryId = ? AND nameKey = ? AND id != ?";
	if (await countRows(connection, "folders", condition, [categoryId, nameKey, id])) {
		throw new AppError(
			"library.errors.folderNameTaken",
			`Duplicate folder name in category ${categoryId}`,
		);
	}
}

export class FolderRepository {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly files: LibraryFiles,
		private readonly createUuid: () => string,
	) {}

	/** Returns the folders of all categories in natural name order. */
	listFolders(): Promise<FolderSummary[]> {
		return this.database.runQuery((connection) =>
			connection.execute(
				`SELECT id, categoryId, name, createdAt,
					(SELECT count(*) FROM documents WHERE parentId = folders.id) AS documentCount
				FROM folders ORDER BY sortKey, nameKey`,
			),
		);
	}

	async createFolder(categoryId: string, name: string): Promise<Folder> {
		const folder = {
			id: this.createUuid(),
			categoryId,
			...getNameColumns(parseName(name, "folder")),
			createdAt: Date.now(),
		};
		await this.database.runUserTransaction(async (connection) => {
			await assertLocationExists(connection, { categoryId, folderId: null });
			await assertNameAvailable(connection, folder, folder.nameKey);
			await insertRows(connection, "folders", [folder]);
		});
		return folder;
	}

	async renameFolder(folder: FolderIdentity, newName: string): Promise<void> {
		const { name, nameKey, sortKey } = getNameColumns(parseName(newName, "folder"));
		await this.database.runUserTransaction(async (connection) => {
			await assertNameAvailable(connection, folder, nameKey);
			await connection.execute(
				"UPDATE folders SET name = ?, nameKey = ?, sortKey = ? WHERE id = ?",
				[name, nameKey, sortKey, folder.id],
			);
		});
	}

	/** Deletes the folder with its documents. */
	async deleteFolder(id: string): Promise<void> {
		const paths = await this.database.runUserTransaction(async (connection) => {
			const filePaths = await this.files.listDocumentFiles(connection, "parentId = ?", [id]);
			await connection.execute("DELETE FROM folders WHERE id = ?", [id]);
			return filePaths;
		});
		this.files.scheduleFileDeletion(paths);
	}
}
