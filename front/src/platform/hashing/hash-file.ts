import BlobUtil from "react-native-blob-util";
import { convertToBlobUtilPath } from "../phone-file-system";

/** For phones. Resolves to the SHA-256 in lower-case hex, computed on a native thread. */
export function hashFile(uri: string): Promise<string> {
	return BlobUtil.fs.hash(convertToBlobUtilPath(uri), "sha256");
}
