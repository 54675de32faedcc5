// The package's index holds every algorithm, 200 kB in all.
declare module "hash-wasm/dist/sha256.umd.min.js" {
	export { createSHA256 } from "hash-wasm";
}
