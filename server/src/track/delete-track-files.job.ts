import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

export const deleteTrackFilesJob: JobDefinition<{
	userId: string;
	trackIds: string[];
}> = {
	name: "delete_track_files",
	payloadSchema: z.object({ userId: idSchema, trackIds: z.array(idSchema) }),
};
