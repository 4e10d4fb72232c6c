import { randomBytes } from "node:crypto";
import { cpSync, rmSync } from "node:fs";
import { runner } from "node-pg-migrate";
import { Client } from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import {
	DEV_DATABASE_URL,
	type DevBackend,
	startDevBackend,
} from "../../dev/server/startDevBackend";
import { listDocumentNames, restoreFromDrive } from "../services/backup/fixtures";
import { createTestDevice } from "../services/testContext";
import { launchPhone } from "../support/backupPhone";
import { assertFilesMatchRows } from "../support/library";
import { loadPhoneFixture, PHONE_FIXTURE, readJson, SERVER_FIXTURE } from "../support/releasedData";
import { createTemporaryDirectory } from "../support/temporaryDirectory";
import { Phone } from "./phone";

const { migrations, ...TABLES } = readJson(`${SERVER_FIXTURE}/tables.json`);
const { backupToken } = readJson(`${PHONE_FIXTURE}/stores.json`).secrets;
/** Newest first. The user chose to keep the oldest. */
const ARCHIVES = readJson(`${SERVER_FIXTURE}/google/files.json`)
	.filter(({ size }) => size)
	.reverse();

const schema = `leafkeep_test_${randomBytes(8).toString("hex")}`;
const dataDirectory = createTemporaryDirectory();
const client = new Client({ connectionString: DEV_DATABASE_URL });
let backend: DevBackend;

async function createReleasedTables() {
	const applied = await runner({
		dbClient: client,
		dir: "server/migrations",
		direction: "up",
		count: migrations.length,
		schema,
		createSchema: true,
		migrationsTable: "migrations",
		advisoryLockMode: "wait",
		log() {},
	});
	expect(applied.map(({ name }) => name)).toEqual(migrations.map(({ name }) => name));
	for (const [table, rows] of Object.entries(TABLES)) {
		const statement = `INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`;
		await client.query(statement, [JSON.stringify(rows)]);
	}
	// The grant would otherwise expire six months after the fixture was written.
	await client.query("UPDATE accounts SET expires_at = now() + interval '1 day'");
}

beforeAll(async () => {
	await client.connect();
	await createReleasedTables();
	cpSync(`${SERVER_FIXTURE}/google`, dataDirectory, { recursive: true });
	backend = await startDevBackend({
		port: 0,
		schema,
		dataDirectory,
		environment: { LOG_LEVEL: "silent" },
	});
});

afterAll(async () => {
	await backend?.close();
	await client.query(`DROP SCHEMA IF EXISTS ${schema} CASCADE`);
	await client.end();
	rmSync(dataDirectory, { recursive: true });
});

test("a session of release 1.0.0 lists its latest three backups", async () => {
	const backups = await new Phone(backend.serverUrl, backupToken).listBackups();
	expect(backups.map(({ id }) => id)).toEqual(ARCHIVES.slice(0, 3).map(({ id }) => id));
});

test("a session of release 1.0.0 downloads each of its backups", async () => {
	const phone = new Phone(backend.serverUrl, backupToken);
	for (const { id, md5Checksum } of ARCHIVES)
		expect(await phone.getDownloadMd5(id)).toBe(md5Checksum);
});

async function launchUpdatedPhone() {
	const core = await loadPhoneFixture(createTestDevice());
	return launchPhone(core, { backupServerUrl: backend.serverUrl });
}

test("the updated phone is still connected, and its kept backup is still kept", async () => {
	const { backup } = await launchUpdatedPhone();
	const backups = await backup.drive.catalog.listBackups();
	expect(backups.map(({ id }) => id)).toEqual(ARCHIVES.map(({ id }) => id));
	expect(backups.filter(({ isKept }) => isKept)).toEqual([backups[3]]);
});

test("the updated phone gets its deleted documents back from the kept backup", async () => {
	const phone = await launchUpdatedPhone();
	const names = await listDocumentNames(phone);
	const keptBackup = (await phone.backup.drive.catalog.listBackups()).at(-1);
	await restoreFromDrive(phone, keptBackup, { mode: "add" });
	const billNames = [1, 2, 3, 4, 5, 6].map((number) => `Bill ${number}`);
	expect(await listDocumentNames(phone)).toEqual([...names, ...billNames].sort());
	await assertFilesMatchRows(phone);
});
