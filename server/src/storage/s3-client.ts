import { S3Client } from "@aws-sdk/client-s3";
import type { S3Settings } from "../settings/settings";

// Each export in progress holds a socket, so the SDK's 50 could starve uploads.
const AGENT_OPTIONS = { keepAlive: true, maxSockets: 512 };

export function createS3Client(
	settings: S3Settings,
	endpoint = settings.S3_ENDPOINT,
): S3Client {
	return new S3Client({
		endpoint,
		region: settings.S3_REGION,
		credentials: {
			accessKeyId: settings.S3_ACCESS_KEY_ID,
			secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
		},
		forcePathStyle: true,
		// Many compatible stores reject the optional checksums. The request signature already covers each body.
		requestChecksumCalculation: "WHEN_REQUIRED",
		responseChecksumValidation: "WHEN_REQUIRED",
		requestHandler: {
			connectionTimeout: 5_000,
			requestTimeout: 60_000,
			throwOnRequestTimeout: true,
			httpAgent: AGENT_OPTIONS,
			httpsAgent: AGENT_OPTIONS,
		},
	});
}
