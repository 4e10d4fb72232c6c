/** Resolves in a later task, so that pending input and rendering run between two heavy steps. */
export function yieldToEventLoop(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}
