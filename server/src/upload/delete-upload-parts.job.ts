import { idSchema } from "@cratewell/models/fields";
import { z } from "zod";
import type { JobDefinition } from "../jobs/job";

export const deleteUploadPartsJob: JobDefinition<{
	userId: string;
	uploadId: string;
}> = {
	name: "delete_upload_parts",
	payloadSchema: z.object({ userId: idSchema, uploadId: idSchema }),
};
