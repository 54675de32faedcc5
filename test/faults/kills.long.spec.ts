import { STORAGE_BACKENDS } from "../support/storage";
import { describeRandomKills } from "./kill-suite";

for (const backend of STORAGE_BACKENDS)
	describeRandomKills({ ...backend, killCount: 50 });
