import { decryptText, encryptText } from "../auth/secrets";
import type { Database } from "../database/database";
import type { DriveClient } from "../google/driveClient";
import type { UploadSession } from "../google/resumableUpload";

export interface UploadReference {
	sub: string;
	drive: DriveClient;
	uploadId: string;
}

const SESSION_COLUMNS = `encrypted_session_url AS "encryptedUrl", size_bytes AS "sizeBytes"`;

/** The Drive sessions of resumable uploads. A session URL permits writing, so it is encrypted. */
export class UploadStore {
	constructor(
		private readonly database: Database,
		private readonly key: Buffer,
	) {}

	findSession(upload: UploadReference): Promise<UploadSession | undefined> {
		const sql = `SELECT ${SESSION_COLUMNS} FROM uploads WHERE sub = $1 AND id = $2`;
		return this.querySession(sql, upload);
	}

	/** Returns the deleted session. */
	deleteSession(upload: UploadReference): Promise<UploadSession | undefined> {
		const sql = `DELETE FROM uploads WHERE sub = $1 AND id = $2 RETURNING ${SESSION_COLUMNS}`;
		return this.querySession(sql, upload);
	}

	async saveSession({ sub, uploadId }: UploadReference, session: UploadSession): Promise<void> {
		await this.database.query(
			`INSERT INTO uploads (sub, id, encrypted_session_url, size_bytes) VALUES ($1, $2, $3, $4)
			ON CONFLICT (sub, id) DO UPDATE
			SET encrypted_session_url = $3, size_bytes = $4, file_id = NULL, expires_at = DEFAULT`,
			[sub, uploadId, encryptText(this.key, session.url, sub), session.sizeBytes],
		);
	}

	/** Returns false when the upload was cancelled. */
	async markComplete({ sub, uploadId }: UploadReference, fileId: string): Promise<boolean> {
		const rows = await this.database.query(
			`UPDATE uploads SET file_id = $3, expires_at = now() + interval '10 minutes'
			WHERE sub = $1 AND id = $2 RETURNING id`,
			[sub, uploadId, fileId],
		);
		return rows.length > 0;
	}

	/** The files of the uploads that were completed in the last ten minutes. */
	async listRecentFileIds(sub: string): Promise<string[]> {
		const rows = await this.database.query<{ fileId: string }>(
			`SELECT file_id AS "fileId" FROM uploads WHERE sub = $1 AND file_id IS NOT NULL`,
			[sub],
		);
		return rows.map(({ fileId }) => fileId);
	}

	private async querySession(
		sql: string,
		{ sub, drive, uploadId }: UploadReference,
	): Promise<UploadSession | undefined> {
		const [row] = await this.database.query<{ encryptedUrl: Buffer; sizeBytes: string }>(sql, [
			sub,
			uploadId,
		]);
		if (!row) return undefined;
		const url = decryptText(this.key, row.encryptedUrl, sub);
		return { drive, url, sizeBytes: Number(row.sizeBytes) };
	}
}
