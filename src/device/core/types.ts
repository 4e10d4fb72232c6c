import type { ImageProps } from "expo-image";
import type { ComponentType } from "react";

export type Bytes = Uint8Array<ArrayBuffer>;

export interface FileWriter {
	write(bytes: Uint8Array): Promise<void>;
	close(): Promise<void>;
}

/**
 * App-private files. Each path starts with `data/` (persistent) or `cache/` (the system may evict
 * it). Methods that create a file require its parent directory to exist.
 */
export interface FileSystem {
	/** Also creates missing parents. Succeeds when the directory exists. */
	createDirectory(path: string): Promise<void>;
	/** Returns entry names, or an empty array when the directory does not exist. */
	listDirectory(path: string): Promise<string[]>;
	/** Recursive. Succeeds when the directory does not exist. */
	deleteDirectory(path: string): Promise<void>;
	/** Returns null when the file does not exist. */
	getFileSize(path: string): Promise<number | null>;
	/** Returns milliseconds since the Unix epoch, or null when the file does not exist. */
	getModificationTime(path: string): Promise<number | null>;
	readFile(path: string): Promise<Bytes>;
	/** Returns fewer than `length` bytes at the end of the file. */
	readRange(path: string, offset: number, length: number): Promise<Bytes>;
	/** Creates or truncates the file. Not atomic. */
	writeFile(path: string, bytes: Uint8Array): Promise<void>;
	/** Creates or truncates the file for sequential writes. */
	openWriter(path: string): Promise<FileWriter>;
	/** `targetPath` must not exist. */
	copyFile(sourcePath: string, targetPath: string): Promise<void>;
	/** Renames the file without rewriting its data. `targetPath` must not exist. */
	moveFile(sourcePath: string, targetPath: string): Promise<void>;
	/** Copies from a URI that a picker or the camera returned. `targetPath` must not exist. */
	copyExternalFile(sourceUri: string, targetPath: string): Promise<void>;
	/** Succeeds when the file does not exist. */
	deleteFile(path: string): Promise<void>;
	/** Returns the lowercase hexadecimal digest, computed outside the JavaScript thread. */
	hashFile(path: string, algorithm: "sha256" | "md5"): Promise<string>;
	getFreeBytes(): Promise<number>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
	/** Executes one or more statements that take no parameters. */
	executeScript(sql: string): Promise<void>;
	/** Executes one statement and returns its rows, if it produces any. */
	execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
	close(): Promise<void>;
}

export interface DatabaseStorage {
	/** Returns the names of the databases, and of their logs and journals. */
	listFileNames(): Promise<string[]>;
	/** Creates the database when it does not exist. */
	openDatabase(name: string): Promise<SqlConnection>;
	/** The database must be closed. Succeeds when it does not exist. */
	deleteDatabase(name: string): Promise<void>;
}

export interface KeyValueStore {
	getString(key: string): string | undefined;
	set(key: string, value: string): void;
	remove(key: string): void;
	getAllKeys(): string[];
}

export type SecretKey = "privacyCode" | "backupToken" | "recoveryKeys";

/** The key store. Entries never migrate to another device, but may outlive an uninstall on iOS. */
export interface SecretStore {
	getSecret(key: SecretKey): Promise<string | null>;
	setSecret(key: SecretKey, value: string): Promise<void>;
	deleteSecret(key: SecretKey): Promise<void>;
}

/** AES-256-GCM with 12-byte nonces. A ciphertext ends with its 16-byte tag. */
export interface AesKey {
	encrypt(nonce: Bytes, plaintext: Bytes): Promise<Bytes>;
	/** Rejects when the tag does not match. */
	decrypt(nonce: Bytes, ciphertext: Bytes): Promise<Bytes>;
}

export interface FileImageProps extends Omit<ImageProps, "source" | "cachePolicy"> {
	/** `FileSystem` path of a JPEG, PNG or HEIC file whose content never changes. */
	path: string;
	/** Defaults to "memory". A disk cache would keep a page after its document is deleted. */
	cachePolicy?: "memory" | "none";
}

export interface CoreDevice {
	fileSystem: FileSystem;
	databaseStorage: DatabaseStorage;
	keyValueStore: KeyValueStore;
	secretStore: SecretStore;
	FileImage: ComponentType<FileImageProps>;
	createUuid(): string;
	/** From a cryptographically secure generator. */
	getRandomBytes(byteCount: number): Uint8Array;
	importAesKey(keyBytes: Bytes): Promise<AesKey>;
	/** Resolves when the JavaScript thread has no pending UI work. */
	waitForIdle(): Promise<void>;
}
