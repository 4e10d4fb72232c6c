const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";
const BACKEND_NAME = "backend:com.google.android.datatransport.cct.CctBackendFactory";

/**
 * ML Kit sends usage metrics through Google's DataTransport, and has no switch for that.
 * DataTransport drops each event whose backend is not in the merged manifest.
 */
module.exports = function withoutMlKitMetrics(config) {
	return withAndroidManifest(config, (manifestConfig) => {
		const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
		application.service = [
			...(application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE_NAME),
			{
				$: { "android:name": SERVICE_NAME, "android:exported": "false" },
				"meta-data": [{ $: { "android:name": BACKEND_NAME, "tools:node": "remove" } }],
			},
		];
		return manifestConfig;
	});
};
