import {
	Injectable,
	Logger,
	type OnModuleDestroy,
	type OnModuleInit,
} from "@nestjs/common";
import { millisecondsInHour } from "date-fns/constants";
import { deleteAbandonedDirectories } from "./temporary-directory";

/** A timer in every process, because a recurring job would reach only one machine. */
@Injectable()
export class TemporaryDirectorySweepService
	implements OnModuleInit, OnModuleDestroy
{
	private readonly logger = new Logger(TemporaryDirectorySweepService.name);
	private timer?: NodeJS.Timeout;

	onModuleInit(): void {
		this.sweepDirectories();
		this.timer = setInterval(
			() => this.sweepDirectories(),
			millisecondsInHour,
		);
	}

	onModuleDestroy(): void {
		clearInterval(this.timer);
	}

	private sweepDirectories(): void {
		deleteAbandonedDirectories().catch((error) =>
			this.logger.warn(
				"Temporary directories could not be listed",
				error,
			),
		);
	}
}
