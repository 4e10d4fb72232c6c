import assert from "node:assert/strict";
import { copyFileSync, mkdirSync, readdirSync, statSync, utimesSync } from "node:fs";
import { setImmediate } from "node:timers/promises";
import type { FileWriter } from "@/device/core/types";
import { createSynchronousDevice, type NodeCoreDevice } from "./devices/core";

/**
 * - `error`: one storage call throws.
 * - `kill`: that call and all later ones throw, and the open transaction is lost.
 * - `diskFull`: from that call on, calls that need space throw and no space is free.
 *
 * A file write that is interrupted leaves a truncated file.
 */
export const FAULT_MODES = ["error", "kill", "diskFull"] as const;
type FaultMode = (typeof FAULT_MODES)[number];

/** The index of the target path among the arguments of each method that writes a whole file. */
const TARGET_ARGUMENT_INDEXES: Record<string, number> = {
	writeFile: 0,
	copyFile: 1,
	copyExternalFile: 1,
};

function needsDiskSpace(method: string, args: unknown[]) {
	return method in TARGET_ARGUMENT_INDEXES || method === "write" || args[0] === "COMMIT";
}

const READ_METHOD_PATTERN = /^(get|list|read|hash)/;
const SQL_METHODS = ["execute", "executeScript"];

class FaultInjector {
	readonly device: NodeCoreDevice;
	/** The name of the call at which the fault started, or null before that. */
	failedCall: string | null = null;
	remainingCallCount = Number.POSITIVE_INFINITY;
	callCount = 0;
	private isKilled = false;
	private isInTransaction = false;
	private readonly writers: FileWriter[] = [];
	private readonly runningCalls = new Set<Promise<unknown>>();

	constructor(
		private readonly core: NodeCoreDevice,
		private readonly mode: FaultMode,
	) {
		this.device = {
			...core,
			fileSystem: this.wrapMethods(core.fileSystem),
			databaseStorage: this.wrapMethods(core.databaseStorage),
			secretStore: this.wrapMethods(core.secretStore),
			keyValueStore: {
				...core.keyValueStore,
				set: (key, value) => this.callSync("set", () => core.keyValueStore.set(key, value)),
				remove: (key) => this.callSync("remove", () => core.keyValueStore.remove(key)),
			},
		};
	}

	/** Fails all further calls, and waits for the calls that are running. */
	async killProcess() {
		this.isKilled = true;
		await Promise.allSettled(this.runningCalls);
		await setImmediate();
		this.core.closeDatabases();
		await Promise.all(this.writers.map((writer) => writer.close()));
	}

	private shouldFail(method: string, args: unknown[]) {
		if (this.isKilled) return true;
		this.callCount++;
		if (args[0] === "BEGIN IMMEDIATE") this.isInTransaction = true;
		if (args[0] === "COMMIT" || args[0] === "ROLLBACK") this.isInTransaction = false;
		const startsFault = this.isDistinctFault(method, args) && this.remainingCallCount-- === 0;
		if (startsFault) this.failedCall = method;
		this.isKilled = startsFault && this.mode === "kill";
		return this.isDiskFull() ? needsDiskSpace(method, args) : startsFault;
	}

	/** False when a fault that starts at this call has the effect of one at the next call. */
	private isDistinctFault(method: string, args: unknown[]) {
		if (this.mode === "error") return true;
		if (this.mode === "diskFull") return method === "getFreeBytes" || needsDiskSpace(method, args);
		if (SQL_METHODS.includes(method)) return !this.isInTransaction && !/^SELECT/.test(`${args[0]}`);
		return !READ_METHOD_PATTERN.test(method);
	}

	private isDiskFull() {
		return this.mode === "diskFull" && this.failedCall !== null;
	}

	private callSync(method: string, call: () => void) {
		if (this.shouldFail(method, [])) throw new Error(`Injected ${this.mode} in ${method}`);
		call();
	}

	private async callAsync(method: string, args: unknown[], call: () => Promise<object>) {
		const wasKilled = this.isKilled;
		if (this.shouldFail(method, args)) {
			const targetPath = args[TARGET_ARGUMENT_INDEXES[method]];
			if (!wasKilled && typeof targetPath === "string")
				await this.core.fileSystem.writeFile(targetPath, new Uint8Array(1));
			throw new Error(`Injected ${this.mode} in ${method}`);
		}
		if (method === "getFreeBytes" && this.isDiskFull()) return 0;
		const result = await call();
		if (method === "openWriter") this.writers.push(result as FileWriter);
		return method === "openDatabase" || method === "openWriter" ? this.wrapMethods(result) : result;
	}

	private wrapMethods<Target extends object>(target: Target): Target {
		const entries = Object.entries(target).map(([method, implementation]) => [
			method,
			(...args: unknown[]) => {
				const call = this.callAsync(method, args, () => implementation(...args));
				this.runningCalls.add(call);
				return call.finally(() => this.runningCalls.delete(call));
			},
		]);
		return Object.fromEntries(entries);
	}
}

/** Preserves modification times. `cpSync` takes three times as long. */
function copyDirectory(sourceDirectory: string, targetDirectory: string) {
	mkdirSync(targetDirectory, { recursive: true });
	for (const name of readdirSync(sourceDirectory)) {
		const sourcePath = `${sourceDirectory}/${name}`;
		const targetPath = `${targetDirectory}/${name}`;
		const stats = statSync(sourcePath);
		if (stats.isDirectory()) copyDirectory(sourcePath, targetPath);
		else copyFileSync(sourcePath, targetPath);
		utimesSync(targetPath, stats.atime, stats.mtime);
	}
}

/** Copies the files and settings of `source`, as a kill would leave them, to `target`. */
export function copyStoredState<Target extends NodeCoreDevice>(
	source: NodeCoreDevice,
	target: Target,
) {
	copyDirectory(source.rootDirectory, target.rootDirectory);
	for (const key of source.keyValueStore.getAllKeys()) {
		target.keyValueStore.set(key, source.keyValueStore.getString(key) ?? "");
	}
	return target;
}

interface FaultScenario<Fixture> {
	/** Each run starts from a copy of its state, which is faster than building that again. */
	template?: NodeCoreDevice;
	/** Builds the initial state on `device`. No fault is injected yet. */
	setUp(device: NodeCoreDevice): Promise<Fixture>;
	runOperation(fixture: Fixture): Promise<unknown>;
	/** Checks the state after a relaunch. `device` is the same storage without faults. */
	verify(device: NodeCoreDevice, fixture: Fixture, hasSucceeded: boolean): Promise<void>;
}

/** Runs `scenario` once for each storage call that its operation makes, failing at that call. */
export async function runWithEachFault<Fixture>(mode: FaultMode, scenario: FaultScenario<Fixture>) {
	for (let callIndex = 0; ; callIndex++) {
		const core = createSynchronousDevice();
		if (scenario.template) copyStoredState(scenario.template, core);
		const injector = new FaultInjector(core, mode);
		try {
			const fixture = await scenario.setUp(injector.device);
			injector.remainingCallCount = callIndex;
			injector.callCount = 0;
			const [{ status }] = await Promise.allSettled([
				(async () => scenario.runOperation(fixture))(),
			]);
			await injector.killProcess();
			await scenario.verify(core, fixture, status === "fulfilled");
			if (injector.failedCall !== null) continue;
			assert.equal(status, "fulfilled", "The operation failed without a fault");
			assert(injector.callCount > 0, "The operation made no storage call");
			return;
		} catch (cause) {
			throw new Error(`${mode} at call ${callIndex} (${injector.failedCall})`, { cause });
		} finally {
			core.dispose();
		}
	}
}
