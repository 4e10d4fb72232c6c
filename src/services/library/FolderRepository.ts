import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { describeChange } from "./changes";
import { readDocumentRows } from "./documentRows";
import type { DatabaseTask, LibraryDatabase } from "./LibraryDatabase";
import { assertLocationExists } from "./locations";
import { parseName } from "./names";
import { getFolderOrder, NAME_SORT } from "./sortOrders";
import { countRows, insertRows, selectRows } from "./sql";
import { getNameColumns } from "./textKeys";
import type { DocumentSort, Folder, FolderSummary, UndoHandle } from "./types";
import { describeDeletion, type UndoOffers } from "./UndoOffers";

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
		private readonly undoOffers: UndoOffers,
		private readonly createUuid: () => string,
	) {}

	/** Returns the folders of all categories. The date of a folder is that of its latest document. */
	listFolders(sort: DocumentSort = NAME_SORT): Promise<FolderSummary[]> {
		return this.database.runQuery((connection) =>
			connection.execute(
				`SELECT id, categoryId, name, createdAt,
					(SELECT count(*) FROM documents WHERE parentId = folders.id) AS documentCount
				FROM folders ORDER BY ${getFolderOrder(sort)}`,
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
		await this.changeFolders(async (connection) => {
			await assertLocationExists(connection, { categoryId, folderId: null });
			await assertNameAvailable(connection, folder, folder.nameKey);
			await insertRows(connection, "folders", [folder]);
		});
		return folder;
	}

	async renameFolder(folder: FolderIdentity, newName: string): Promise<void> {
		const { name, nameKey, sortKey } = getNameColumns(parseName(newName, "folder"));
		await this.changeFolders(async (connection) => {
			await assertNameAvailable(connection, folder, nameKey);
			await connection.execute(
				"UPDATE folders SET name = ?, nameKey = ?, sortKey = ? WHERE id = ?",
				[name, nameKey, sortKey, folder.id],
			);
		});
	}

	/** Deletes the folder with its documents. */
	deleteFolder(id: string): Promise<UndoHandle> {
		return this.undoOffers.runUndoableTransaction(async (connection) => {
			const folders = await selectRows<Folder>(connection, "folders", "WHERE id = ?", [id]);
			const rows = await readDocumentRows(connection, "parentId = ?", [id]);
			await connection.execute("DELETE FROM folders WHERE id = ?", [id]);
			return describeDeletion({ ...rows, categories: [], folders });
		});
	}

	private changeFolders(task: DatabaseTask<void>): Promise<void> {
		return this.database.runUserTransaction(task, () => describeChange(["folders"]));
	}
}
