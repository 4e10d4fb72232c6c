export interface TestAccount {
	sub: string;
	email: string;
}

export const TEST_ACCOUNTS = {
	alice: { sub: "100000000000000000001", email: "alice@example.com" },
	bob: { sub: "100000000000000000002", email: "bob@example.com" },
} satisfies Record<string, TestAccount>;

export const TEST_CLIENT = { id: "leafkeep-dev.apps.example.com", secret: "dev-client-secret" };
/** A second OAuth client of the same project. */
export const REPLACEMENT_CLIENT = { id: "leafkeep-new.apps.example.com", secret: "new-secret" };

export const DRIVE_SCOPE = "https://www.googleapis.com/auth/drive.file";
