<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Leafkeep</title>
		<link rel="icon" href="/favicon.png" />
		<script>
			window.sqliteWorker = new Worker("/sqliteWorker.js", { type: "module" });
		</script>
		<style>
			:root {
				color-scheme: light dark;
			}
			/* react-native-web ignores `thumbColor` while a switch is on. */
			div:has(+ input[role="switch"]) {
				/* biome-ignore lint/complexity/noImportantStyles: It overrides an inline style. */
				background-color: #ffffff !important;
			}
			/* As on a phone, a list scrolls under a row whose gesture is horizontal. In a browser,
			   Gesture Handler would take every touch. */
			[data-testid="swipeableRow"] {
				/* biome-ignore lint/complexity/noImportantStyles: It overrides an inline style. */
				touch-action: pan-y !important;
			}
			/* A field shows its focus with its own border. */
			input {
				outline: none;
			}
			* {
				scrollbar-width: none;
			}
			body {
				display: flex;
				height: 100dvh;
				overflow: clip;
				background: light-dark(#f4f6fa, #020617);
			}
			#root {
				display: flex;
				width: 100%;
				overflow: clip;
			}
			/* As on a phone, a covered screen keeps its layout. Without one, its list measures every row
			   as 0 pixels high and renders all of them. */
			[aria-hidden="true"][style*="display: none"] {
				/* biome-ignore lint/complexity/noImportantStyles: It overrides an inline style. */
				display: flex !important;
				visibility: hidden;
			}
			/* react-native-web's spinner ignores this setting, and costs a new frame 60 times a second. */
			@media (prefers-reduced-motion) {
				[role="progressbar"] * {
					animation-play-state: paused;
				}
			}
			/* A desktop window shows the app at phone size. */
			@media (min-width: 900px) and (pointer: fine) {
				#root {
					width: 390px;
					height: min(844px, 100dvh - 32px);
					margin: auto;
					border-radius: 32px;
					box-shadow: 0 0 0 100vmax light-dark(#c3cddb, #1e293b);
				}
			}
		</style>
	</head>
	<body>
		<main id="root"></main>
	</body>
</html>
