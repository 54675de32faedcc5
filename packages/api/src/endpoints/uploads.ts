import type {
	Upload,
	UploadRequest,
	UploadTarget,
} from "@cratewell/models/upload";
import type { HttpClient } from "../http-client";

export function createUploadEndpoints(http: HttpClient) {
	return {
		createUpload: (data: UploadRequest) =>
			http.sendRequest<UploadTarget>("POST", "/uploads", { data }),
		getUpload: (uploadId: string) =>
			http.sendRequest<Upload>("GET", `/uploads/${uploadId}`),
		deleteUpload: (uploadId: string) =>
			http.sendRequest("DELETE", `/uploads/${uploadId}`),
	};
}
