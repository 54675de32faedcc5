import { type Device, deviceSchema } from "@cratewell/models/device";
import { Controller, Delete, Get } from "@nestjs/common";
import { CurrentSession } from "../auth/authentication";
import type { Session } from "../auth/session.service";
import { Endpoint, IdParam } from "../http/route.decorators";
import { DeviceService } from "./device.service";

@Controller("devices")
export class DeviceController {
	constructor(private readonly deviceService: DeviceService) {}

	@Get()
	@Endpoint({
		summary: "List the signed-in devices",
		status: 200,
		response: deviceSchema.array(),
	})
	listDevices(@CurrentSession() session: Session): Promise<Device[]> {
		return this.deviceService.listDevices(session);
	}

	@Delete(":id")
	@Endpoint({ summary: "Sign a device out", status: 204 })
	signOutDevice(
		@CurrentSession() { userId }: Session,
		@IdParam() id: string,
	): Promise<void> {
		return this.deviceService.signOutDevice(userId, id);
	}
}
