import type { HttpRequest, HttpResponse } from "./types";

export async function sendRequest({ url, ...init }: HttpRequest): Promise<HttpResponse> {
	const response = await fetch(url, init);
	return { status: response.status, body: await response.text() };
}
