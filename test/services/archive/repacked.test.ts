import {
	Uint8ArrayReader,
	Uint8ArrayWriter,
	ZipWriter,
} from "@zip.js/zip.js/lib/zip-core-native.js";
import JSZip from "jszip";
import { expect, test } from "vitest";
import {
	compressWithJszip,
	createSampleArchive,
	readVerifiedTables,
	restoreOnNewDevice,
} from "./support";

/** jszip adds an entry for each parent directory. */
async function renameEntries(zip: JSZip, getName: (name: string) => string) {
	const renamedZip = new JSZip();
	for (const entry of Object.values(zip.files).reverse()) {
		renamedZip.file(getName(entry.name), await entry.async("uint8array"));
	}
	return renamedZip;
}

const REPACKERS: Record<string, (zip: JSZip) => Promise<Uint8Array>> = {
	"with compression": (zip) => compressWithJszip(zip),
	"with a wrapping directory, __MACOSX and data descriptors, like Finder": async (zip) => {
		const wrappedZip = await renameEntries(zip, (name) => `docs-backup/${name}`);
		for (const name of Object.keys(zip.files)) {
			wrappedZip.file(`__MACOSX/docs-backup/${name.replace(/[^/]+$/, "._$&")}`, "attributes");
		}
		wrappedZip.file("docs-backup/.DS_Store", "view settings");
		return compressWithJszip(wrappedZip, { streamFiles: true });
	},
	"with two wrapping directories and Thumbs.db, like Explorer": async (zip) => {
		const wrappedZip = await renameEntries(zip, (name) => `Téléphone [2]/docs-backup/${name}`);
		wrappedZip.file("Téléphone [2]/docs-backup/files/Thumbs.db", "previews");
		return compressWithJszip(wrappedZip);
	},
	"with backslashes, like Windows PowerShell": async (zip) =>
		compressWithJszip(await renameEntries(zip, (name) => `backup\\${name.replace("/", "\\")}`)),
	"with names that start with ./, like tar": async (zip) =>
		compressWithJszip(await renameEntries(zip, (name) => `./${name}`)),
	"with an indented manifest that starts with a byte order mark": async (zip) => {
		const manifest = JSON.parse(await zip.files["manifest.json"].async("string"));
		return compressWithJszip(
			zip.file("manifest.json", `\ufeff${JSON.stringify(manifest, null, 2)}`),
		);
	},
	"with a comment that holds the signature of the end record": (zip) =>
		zip.generateAsync({ type: "uint8array", comment: `PK\x05\x06${"comment ".repeat(9)}` }),
	"between other data, like a self-extracting archive": async (zip) =>
		Buffer.concat([Buffer.alloc(5000, "MZ"), await compressWithJszip(zip), Buffer.alloc(5000)]),
	"with ZIP64 records": async (zip) => {
		const writer = new ZipWriter(new Uint8ArrayWriter(), { zip64: true });
		for (const entry of Object.values(zip.files)) {
			await writer.add(entry.name, new Uint8ArrayReader(await entry.async("uint8array")));
		}
		return writer.close();
	},
};

test.each(Object.entries(REPACKERS))("restores an archive repacked %s", async (_title, repack) => {
	const { zip, tables } = await createSampleArchive();
	const target = await restoreOnNewDevice(await repack(zip));
	expect(await readVerifiedTables(target)).toEqual(tables);
});
