import type { SqlConnection } from "@/device/core/types";
import { AppError } from "@/utils/AppError";
import { describeChange } from "./changes";
import { readDocumentRows } from "./documentRows";
import type { DatabaseTask, LibraryDatabase } from "./LibraryDatabase";
import type { CategoryRow } from "./LibrarySnapshots";
import { NameRegistry, parseName } from "./names";
import {
	type GetPredefinedName,
	PREDEFINED_ICONS,
	PREDEFINED_KEYS,
	type PredefinedKey,
} from "./predefinedCategories";
import { countRows, insertRows, selectRows, selectValues } from "./sql";
import { getNameColumns, getNameKey } from "./textKeys";
import type { Category, CategorySummary, Folder, UndoHandle } from "./types";
import { describeDeletion, type UndoOffers } from "./UndoOffers";

type CategoryFields = Pick<Category, "name" | "icon">;
type NewCategory = Pick<Category, "name" | "icon" | "predefinedKey">;

const CATEGORY_CHANGE = describeChange(["categories"]);

async function assertNameAvailable(connection: SqlConnection, name: string): Promise<void> {
	if (await countRows(connection, "categories", "nameKey = ?", [getNameKey(name)])) {
		throw new AppError("library.errors.categoryNameTaken", "Duplicate category name");
	}
}

export class CategoryRepository {
	constructor(
		private readonly database: LibraryDatabase,
		private readonly undoOffers: UndoOffers,
		private readonly createUuid: () => string,
		private readonly getPredefinedName: GetPredefinedName,
	) {}

	listCategories(): Promise<CategorySummary[]> {
		return this.database.runQuery((connection) =>
			connection.execute(
				`SELECT id, name, icon, predefinedKey, sortOrder, createdAt,
					(SELECT count(*) FROM folders WHERE categoryId = categories.id) AS folderCount,
					(SELECT count(*) FROM documents WHERE categoryId = categories.id) AS documentCount,
					(SELECT total(sizeBytes) FROM documents WHERE categoryId = categories.id) AS sizeBytes
				FROM categories ORDER BY sortOrder`,
			),
		);
	}

	async createCategory({ name, icon }: CategoryFields): Promise<Category> {
		return this.addCategory({ name: parseName(name, "category"), icon, predefinedKey: null });
	}

	/** Adds back a predefined category that the user deleted. */
	restorePredefinedCategory(key: PredefinedKey): Promise<Category> {
		return this.addCategory(this.getPredefinedCategory(key));
	}

	async seedPredefinedCategories(connection: SqlConnection): Promise<void> {
		const categories = PREDEFINED_KEYS.map((key) => this.getPredefinedCategory(key));
		await this.appendCategories(connection, categories);
	}

	async updateCategory(id: string, fields: CategoryFields): Promise<void> {
		const name = parseName(fields.name, "category");
		const nameKey = getNameKey(name);
		await this.changeCategories(async (connection) => {
			const condition = "id = ? AND nameKey = ?";
			const keepsNameKey = await countRows(connection, "categories", condition, [id, nameKey]);
			if (!keepsNameKey) await assertNameAvailable(connection, name);
			await connection.execute(
				`UPDATE categories
				SET hasCustomName = hasCustomName OR name != ?, name = ?, nameKey = ?, icon = ?
				WHERE id = ?`,
				[name, name, nameKey, fields.icon, id],
			);
		});
	}

	async reorderCategories(orderedIds: string[]): Promise<void> {
		await this.changeCategories((connection) =>
			connection.execute(
				"UPDATE categories SET sortOrder = key FROM json_each(?) WHERE categories.id = value",
				[JSON.stringify(orderedIds)],
			),
		);
	}

	/** Deletes the category with its folders and documents, unless it is predefined and in use. */
	deleteCategory(id: string): Promise<UndoHandle> {
		return this.undoOffers.runUndoableTransaction(async (connection) => {
			const categories = await selectRows<CategoryRow>(connection, "categories", "WHERE id = ?", [
				id,
			]);
			const folders = await selectRows<Folder>(connection, "folders", "WHERE categoryId = ?", [id]);
			const rows = await readDocumentRows(connection, "categoryId = ?", [id]);
			if (categories[0]?.predefinedKey && rows.documents.length > 0) {
				throw new AppError(
					"library.errors.predefinedCategoryInUse",
					`Predefined category ${id} has documents`,
				);
			}
			await connection.execute("DELETE FROM categories WHERE id = ?", [id]);
			return describeDeletion({ ...rows, categories, folders });
		});
	}

	/** Applies the current language to the predefined categories that the user has not renamed. */
	async translatePredefinedNames(): Promise<void> {
		const hasChanged = await this.database.runInternalTransaction((connection) =>
			this.writePredefinedNames(connection),
		);
		if (hasChanged) this.database.notifyListeners(CATEGORY_CHANGE);
	}

	/**
	 * A translation that another category already uses gets a numeric suffix. Returns whether any
	 * name changed.
	 */
	async writePredefinedNames(connection: SqlConnection): Promise<boolean> {
		const usedKeys = new Set(
			await selectValues<string>(connection, "nameKey", "categories WHERE hasCustomName"),
		);
		const categories = await selectRows<Category & { predefinedKey: PredefinedKey }>(
			connection,
			"categories",
			"WHERE NOT hasCustomName",
		);
		const registry = new NameRegistry(usedKeys);
		const names = categories.map(({ predefinedKey }) =>
			registry.reserveName(this.getPredefinedName(predefinedKey)),
		);
		if (categories.every((category, index) => category.name === names[index])) return false;

		for (const [index, { id }] of categories.entries()) {
			await connection.execute("UPDATE categories SET name = ?, nameKey = ? WHERE id = ?", [
				names[index],
				getNameKey(names[index]),
				id,
			]);
		}
		return true;
	}

	private changeCategories<Result>(task: DatabaseTask<Result>): Promise<Result> {
		return this.database.runUserTransaction(task, () => CATEGORY_CHANGE);
	}

	private getPredefinedCategory(key: PredefinedKey): NewCategory {
		return { name: this.getPredefinedName(key), icon: PREDEFINED_ICONS[key], predefinedKey: key };
	}

	private addCategory(category: NewCategory): Promise<Category> {
		return this.changeCategories(async (connection) => {
			await assertNameAvailable(connection, category.name);
			const [addedCategory] = await this.appendCategories(connection, [category]);
			return addedCategory;
		});
	}

	private async appendCategories(
		connection: SqlConnection,
		categories: NewCategory[],
	): Promise<Category[]> {
		const [nextSortOrder] = await selectValues<number>(
			connection,
			"coalesce(max(sortOrder) + 1, 0)",
			"categories",
		);
		const rows = categories.map((category, index) => ({
			...category,
			...getNameColumns(category.name),
			id: this.createUuid(),
			hasCustomName: category.predefinedKey === null,
			sortOrder: nextSortOrder + index,
			createdAt: Date.now(),
		}));
		await insertRows(connection, "categories", rows);
		return rows;
	}
}
