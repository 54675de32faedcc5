import BlobUtil from "react-native-blob-util";

/** react-native-blob-util takes plain paths and `content://` URIs, and does not decode a `file://` URI. */
export function convertToBlobUtilPath(uri: string): string {
	return uri.startsWith("file://")
		? decodeURIComponent(uri.slice("file://".length))
		: uri;
}

/** For phones. Resolves to the SHA-256 in lower-case hex, computed on a native thread. */
export function hashFile(uri: string): Promise<string> {
	return BlobUtil.fs.hash(convertToBlobUtilPath(uri), "sha256");
}
