import { describeRandomKills } from "./kill-suite";

describeRandomKills({ name: "disk", killCount: 3 });
