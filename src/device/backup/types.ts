interface RequestOptions {
	url: string;
	headers: Record<string, string>;
	signal: AbortSignal;
}

export interface HttpRequest extends RequestOptions {
	method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
	body?: string;
}

export interface FileTransfer extends RequestOptions {
	/** `FileSystem` path of the request body or of the download target. */
	path: string;
	onProgress(transferredBytes: number): void;
}

export interface HttpResponse {
	status: number;
	body: string;
}

/**
 * Each method resolves for any HTTP status and rejects when the connection fails. After an abort
 * its promise may never settle.
 */
export interface HttpClient {
	sendRequest(request: HttpRequest): Promise<HttpResponse>;
	/** Sends a POST request whose body is streamed from disk. */
	uploadFile(transfer: FileTransfer): Promise<HttpResponse>;
	/** Streams the body of a GET request to disk. A failure can leave a partial file. */
	downloadFile(transfer: FileTransfer): Promise<Pick<HttpResponse, "status">>;
}

export type ConnectionType = "none" | "metered" | "unmetered";

export interface BackupDevice {
	/** The address of the backup server. Null in a build without Drive backup. */
	backupServerUrl: string | null;
	/** The URL that ends an auth session and reopens the app. */
	authReturnUrl: string;
	/** The phone's model, such as "Pixel 8". The name that its owner gave it is personal data. */
	deviceName: string | null;
	httpClient: HttpClient;
	/**
	 * Opens `url` in the system browser. Returns `authReturnUrl` with its query, or null when the
	 * user closes the browser.
	 */
	openAuthSession(url: string): Promise<string | null>;
	/** Reads the state of the network interfaces. Sends no request. */
	isOnline(): Promise<boolean>;
	/** Calls `listener` with the current type, and then with each change. Values may repeat. */
	subscribeToConnection(listener: (connectionType: ConnectionType) => void): void;
	setKeepAwake(isEnabled: boolean): Promise<void>;
}
