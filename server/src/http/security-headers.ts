import type { SecurityHeadersOptions } from "@nestjs/common";
import type { Settings } from "../settings/settings";

/** The origins of signed URLs. */
function getMediaOrigins(settings: Settings): string[] {
	const urls = [settings.PUBLIC_URL];
	if ("S3_BUCKET" in settings)
		urls.push(settings.S3_PUBLIC_ENDPOINT ?? settings.S3_ENDPOINT);
	return urls.map((url) => new URL(url).origin);
}

export function buildSecurityHeaders(
	settings: Settings,
): SecurityHeadersOptions {
	const mediaSources = [
		"'self'",
		"blob:",
		"data:",
		...getMediaOrigins(settings),
	];
	return {
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				"default-src": "'none'",
				// Uploads are hashed with WebAssembly.
				"script-src": ["'self'", "'wasm-unsafe-eval'"],
				// React Native for Web and Unistyles insert style elements at run time.
				"style-src": ["'self'", "'unsafe-inline'"],
				"connect-src": mediaSources,
				"img-src": mediaSources,
				"media-src": mediaSources,
				"font-src": "'self'",
				"manifest-src": "'self'",
				"worker-src": "'self'",
				"base-uri": "'none'",
				"form-action": "'self'",
				"frame-ancestors": "'none'",
			},
		},
		// An app on one of CORS_ORIGINS loads covers and audio without CORS.
		crossOriginResourcePolicy: { policy: "cross-origin" },
		strictTransportSecurity: settings.PUBLIC_URL.startsWith("https:") && {
			includeSubDomains: false,
		},
		xFrameOptions: { action: "deny" },
	};
}
