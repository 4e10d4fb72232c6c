import type { SqlConnection } from "@/device/core/types";
import { BACKUP_INDEX_SCHEMA } from "@/services/backup/backupIndexSchema";
import { TEXT_SCHEMA } from "@/services/text/textSchema";
import { ADD_DOCUMENT_DATES } from "./addDocumentDates";
import { CREATE_TABLES } from "./createTables";
import { TRACK_FILES } from "./trackFiles";

/** An SQL script or a function. It runs in a transaction with foreign keys off. */
export type MigrationStep = string | ((connection: SqlConnection) => Promise<void>);

export type Migration = readonly MigrationStep[];

/**
 * `MIGRATIONS[n]` upgrades a database from `user_version` n to n + 1. Released migrations never
 * change; append a new one.
 */
export const MIGRATIONS: readonly Migration[] = [
	[CREATE_TABLES],
	[ADD_DOCUMENT_DATES, TRACK_FILES, TEXT_SCHEMA, BACKUP_INDEX_SCHEMA],
];
