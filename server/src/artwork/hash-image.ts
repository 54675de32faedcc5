import { hash } from "node:crypto";

/** The `contentHash` by which an account stores each cover once. */
export function hashImage(image: Uint8Array): string {
	return hash("sha256", image);
}
