import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import path from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createTemporaryDirectory } from "../support/temporaryDirectory";

const ALLOWED_ANDROID_PERMISSIONS = [
	"android.permission.ACCESS_NETWORK_STATE",
	"android.permission.CAMERA",
	// expo-screen-capture registers a callback at start-up that throws without this permission.
	"android.permission.DETECT_SCREEN_CAPTURE",
	"android.permission.INTERNET",
	"android.permission.VIBRATE",
];
const ALLOWED_IOS_PERMISSIONS = [
	"NSCameraUsageDescription",
	// Without it, iOS ends the app when the user chooses Save Image in the share sheet.
	"NSPhotoLibraryAddUsageDescription",
	"NSPhotoLibraryUsageDescription",
];
const AUTOLINKING_PATH = "node_modules/expo/bin/autolinking";

const projectDirectory = createTemporaryDirectory();

function readProjectFile(relativePath: string) {
	return readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

function readAppManifest() {
	return readProjectFile("android/app/src/main/AndroidManifest.xml");
}

function runAutolinking(...args: string[]) {
	return JSON.parse(
		execFileSync("node", [AUTOLINKING_PATH, ...args, "--json"], { encoding: "utf8" }),
	);
}

function listReactNativeLibraries(platform: string): string[] {
	return Object.values(
		runAutolinking("react-native-config", "--platform", platform).dependencies,
	).map(({ root }) => root);
}

function readLibraryManifests() {
	const expoModules = Object.values(runAutolinking("search", "--platform", "android")).map(
		(module) => module.path,
	);
	return [...expoModules, ...listReactNativeLibraries("android")]
		.flatMap((root) =>
			["AndroidManifest.xml", "AndroidManifestNew.xml"].map((name) =>
				path.join(root, "android/src/main", name),
			),
		)
		.filter(existsSync)
		.map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

function parsePermissions(manifest: string) {
	return (manifest.match(/<uses-permission[^>]*>/g) ?? []).map((element) => ({
		name: element.match(/android:name="([^"]+)"/)[1],
		isRemoved: element.includes('tools:node="remove"'),
	}));
}

beforeAll(() => {
	for (const name of ["app.json", "package.json", "assets", "plugins"])
		cpSync(name, path.join(projectDirectory, name), { recursive: true });
	symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
	execFileSync("npm", ["run", "expo", "--", "prebuild", "--no-install"], {
		cwd: projectDirectory,
		stdio: "pipe",
	});
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe("the Android project", () => {
	test("requests only the allowed permissions, including those of its libraries", () => {
		const removedNames = parsePermissions(readAppManifest())
			.filter(({ isRemoved }) => isRemoved)
			.map(({ name }) => name);
		const declaredNames = [readAppManifest(), ...readLibraryManifests()]
			.flatMap(parsePermissions)
			.map(({ name }) => name);
		expect(new Set(declaredNames.filter((name) => !removedNames.includes(name)))).toEqual(
			new Set(ALLOWED_ANDROID_PERMISSIONS),
		);
	});

	test.each(["SEND", "SEND_MULTIPLE", "VIEW"])("accepts PDFs and pictures for %s", (action) => {
		const filter = readAppManifest()
			.match(/<intent-filter.*?<\/intent-filter>/gs)
			.find((element) => element.includes(`action.${action}"`) && element.includes("mimeType"));
		expect(filter).toMatch(/mimeType="application\/pdf".*mimeType="image\//s);
	});

	test("removes the backend through which ML Kit sends usage metrics", () => {
		const [service] = readAppManifest().match(
			/<service[^>]*TransportBackendDiscovery.*?<\/service>/s,
		);
		expect(service).toContain(
			'<meta-data android:name="backend:com.google.android.datatransport.cct.CctBackendFactory" tools:node="remove"/>',
		);
	});

	test("bundles the Latin text model, so that nothing is downloaded", () => {
		const buildFile = readProjectFile("node_modules/expo-mlkit-ocr/android/build.gradle");
		expect(buildFile.match(/(?<=implementation ')[^']+(?=:)/g)).toEqual([
			"com.google.mlkit:text-recognition",
		]);
	});

	test("disables Auto Backup", () => {
		expect(readAppManifest()).toContain('android:allowBackup="false"');
	});

	test("limits device transfer to shared preferences, which excludes the library's files", () => {
		const [, rulesName] = readAppManifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
		const rules = readProjectFile(
			`node_modules/expo-secure-store/android/src/main/res/xml/${rulesName}.xml`,
		);
		const [transferRules] = rules.match(/<device-transfer>.*<\/device-transfer>/s);
		expect(transferRules.match(/(?<=<include domain=")\w+/g)).toEqual(["sharedpref"]);
	});
});

describe("the iOS project", () => {
	test("describes only the allowed permissions", () => {
		expect(
			readProjectFile("ios/Leafkeep/Info.plist")
				.match(/\w+UsageDescription/g)
				.sort(),
		).toEqual(ALLOWED_IOS_PERMISSIONS);
	});

	test("reads text with Vision, and has no ML Kit pod", () => {
		expect(readProjectFile("ios/Podfile")).toMatch(
			/^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m,
		);
	});

	test("asks Vision for French and English", () => {
		expect(readProjectFile("node_modules/expo-mlkit-ocr/ios/ExpoMlkitOcrModule.swift")).toContain(
			'request.recognitionLanguages = ["fr-FR", "en-US"]',
		);
	});

	test("describes each permission in French", () => {
		const strings = readProjectFile("ios/Leafkeep/Supporting/fr.lproj/InfoPlist.strings");
		expect(strings.match(/\w+UsageDescription/g).sort()).toEqual(ALLOWED_IOS_PERMISSIONS);
	});

	test("uses the scene life cycle, without which iOS 27 ends the app at launch", () => {
		expect(readProjectFile("ios/Leafkeep/Info.plist")).toContain("UISceneDelegateClassName");
	});

	test("follows the phone's light or dark appearance", () => {
		expect(readProjectFile("ios/Leafkeep/Info.plist")).toMatch(
			/UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
		);
	});

	test("opens copies of PDFs and pictures", () => {
		const plist = readProjectFile("ios/Leafkeep/Info.plist");
		expect(plist).toMatch(/LSItemContentTypes.*com\.adobe\.pdf.*public\.jpeg/s);
		expect(plist).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/);
	});

	test("has a share extension for PDFs and pictures", () => {
		expect(readProjectFile("ios/expo-sharing-extension/Info.plist")).toMatch(
			/NSExtensionActivationRule.*com\.adobe\.pdf.*public\.image/s,
		);
	});

	test("does not expose the Documents directory to the Files app", () => {
		expect(readProjectFile("ios/Leafkeep/Info.plist")).not.toContain("UIFileSharingEnabled");
	});
});

describe("autolinking", () => {
	// The prebuilt library contains the barcode scanner, and lacks our patch.
	test.each(["android", "ios"])("builds expo-camera from its source on %s", (platform) => {
		const { configuration } = runAutolinking("resolve", "--platform", platform);
		expect(configuration.buildFromSource).toContain("expo-camera");
	});

	test("leaves the barcode scanner out of the Android build", () => {
		expect(readProjectFile("android/gradle.properties")).toContain(
			"expo.camera.barcode-scanner-enabled=false",
		);
	});

	test("finds no native module in two versions", () => {
		expect(runAutolinking("verify").duplicates).toEqual([]);
	});

	test.each(["android", "ios"])("links only New Architecture libraries on %s", (platform) => {
		const legacyNames = listReactNativeLibraries(platform)
			.map((root) => ({
				root,
				...JSON.parse(readFileSync(path.join(root, "package.json"), "utf8")),
			}))
			.filter(
				({ root, codegenConfig }) =>
					!codegenConfig &&
					!["nitrogen", "expo-module.config.json"].some((name) =>
						existsSync(path.join(root, name)),
					),
			)
			.map(({ name }) => name);
		expect(legacyNames).toEqual([]);
	});
});
