import type { Receipt, Subscription } from "@cratewell/models/billing";
import type { CrashReport } from "@cratewell/models/crash-report";
import type { Device } from "@cratewell/models/device";
import type { ExportLink, ExportRequest } from "@cratewell/models/export";
import type { StreamLink } from "@cratewell/models/stream";
import type { User } from "@cratewell/models/user";
import type { HttpClient } from "../http-client";

const DELETION_TIMEOUT_MS = 120_000;

export function createAccountEndpoints(http: HttpClient) {
	return {
		getUser: () => http.sendRequest<User>("GET", "/me"),
		acceptOwnership: () => http.sendRequest<User>("POST", "/me/ownership"),
		deleteAccount: () =>
			http.sendRequest("DELETE", "/account", {
				timeout: DELETION_TIMEOUT_MS,
			}),
		getDevices: () => http.sendRequest<Device[]>("GET", "/devices"),
		signOutDevice: (id: string) =>
			http.sendRequest("DELETE", `/devices/${id}`),
		getSubscriptions: () =>
			http.sendRequest<Subscription[]>("GET", "/billing/subscriptions"),
		submitReceipt: (data: Receipt) =>
			http.sendRequest<User>("POST", "/billing/receipts", { data }),
		createExport: (data: ExportRequest) =>
			http.sendRequest<ExportLink>("POST", "/exports", { data }),
		getOriginalLink: (trackId: string) =>
			http.sendRequest<StreamLink>("GET", `/tracks/${trackId}/stream`, {
				params: { copy: "original", attachment: true },
			}),
		sendCrashReport: (data: CrashReport) =>
			http.sendRequest("POST", "/crash-reports", { data }),
	};
}
