import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { type JobControls, JobRunner } from "@/services/backup/JobRunner";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function reportBurst({ onProgress }: JobControls) {
	for (const processedBytes of [0, 40, 70])
		onProgress({ phase: "downloading", processedBytes, totalBytes: 100 });
}

test("the last progress before a pause is published", async () => {
	const jobs = new JobRunner({ setKeepAwake: async () => {} });
	const job = await jobs.runJob("restore", async (controls) => {
		reportBurst(controls);
		await vi.advanceTimersByTimeAsync(1000);
		return jobs.state.getState().job;
	});
	expect(job?.processedBytes).toBe(70);
});

test("throttled progress does not publish a job that has ended", async () => {
	const jobs = new JobRunner({ setKeepAwake: async () => {} });
	await jobs.runJob("restore", async (controls) => reportBurst(controls));
	await vi.advanceTimersByTimeAsync(1000);
	expect(jobs.state.getState().job).toBeNull();
});
