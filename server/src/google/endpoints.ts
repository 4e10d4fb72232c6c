export const GOOGLE_ENDPOINTS = {
	consentUrl: "https://accounts.google.com/o/oauth2/v2/auth",
	tokenUrl: "https://oauth2.googleapis.com/token",
	certificatesUrl: "https://www.googleapis.com/oauth2/v1/certs",
	driveOrigin: "https://www.googleapis.com",
};

export type GoogleEndpoints = typeof GOOGLE_ENDPOINTS;
