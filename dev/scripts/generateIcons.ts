// Renders the app icon, the adaptive icon and splash mark, and the favicon from the logo path.
import sharp from "sharp";
import { LOGO_PATH, LOGO_VIEW_BOXES } from "@/theme/logo";
import { PALETTES } from "@/theme/palettes";

function renderLogo(viewBox: string, size: number): ReturnType<typeof sharp> {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${size}" height="${size}">
		<path d="${LOGO_PATH}" fill="${PALETTES.dark.onFill}" fill-rule="evenodd" />
	</svg>`;
	return sharp(Buffer.from(svg));
}

async function generateIcons(): Promise<void> {
	await renderLogo(LOGO_VIEW_BOXES.adaptive, 1024).toFile("assets/mark.png");
	for (const [filePath, size] of Object.entries({
		"assets/icon.png": 1024,
		"dev/public/favicon.png": 48,
	})) {
		await renderLogo(LOGO_VIEW_BOXES.icon, size)
			.flatten({ background: PALETTES.dark.primary })
			.toFile(filePath);
	}
}

void generateIcons();
