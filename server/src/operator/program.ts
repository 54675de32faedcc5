import { emailSchema } from "@cratewell/models/auth";
import { idSchema, timestampSchema } from "@cratewell/models/fields";
import type { PaidPlan } from "@cratewell/models/plan";
import { Argument, Command, InvalidArgumentError } from "commander";
import { z } from "zod";
import {
	createCrashesCommand,
	createGrantCommand,
	createRecoverCommand,
	createSuspensionCommand,
	createTakedownCommand,
	createVerifyCommand,
	type OperatorCommand,
} from "./commands";

function createParser<Value>(schema: z.ZodType<Value>, expected: string) {
	return (text: string): Value => {
		const result = schema.safeParse(text.trim());
		if (!result.success)
			throw new InvalidArgumentError(`Expected ${expected}.`);
		return result.data;
	};
}

const parseEmail = createParser(emailSchema, "an email address");
const parseId = createParser(idSchema, "a UUID");
const parseTime = createParser(
	timestampSchema.or(z.iso.date()).transform((text) => new Date(text)),
	"an ISO 8601 date, or a time with its zone, such as 2030-01-31T00:00:00Z",
);

/** Declares the command line. `runCommand` is called only with valid arguments. */
export function createProgram(
	runCommand: (command: OperatorCommand) => Promise<void>,
): Command {
	const program = new Command("npm run operator --")
		.description(
			"Manage a Cratewell server. Reads the same settings as npm start.",
		)
		.showHelpAfterError();
	program
		.command("grant")
		.description("set or replace the operator's grant of a plan")
		.argument("<email>", "the account's address", parseEmail)
		.addArgument(
			new Argument("<plan>", "the plan to grant").choices([
				"plus",
				"pro",
			]),
		)
		.requiredOption(
			"--until <time>",
			"when the grant ends, in ISO 8601",
			parseTime,
		)
		.action((email: string, plan: PaidPlan, options: { until: Date }) =>
			runCommand(createGrantCommand(email, plan, options.until)),
		);
	program
		.command("takedown")
		.description("delete a track for good, and mail its owner")
		.argument("<track-id>", "the track's id", parseId)
		.action((trackId: string) =>
			runCommand(createTakedownCommand(trackId)),
		);
	program
		.command("suspend")
		.description("stop an account's streaming, uploading and export")
		.argument("<email>", "the account's address", parseEmail)
		.action((email: string) =>
			runCommand(createSuspensionCommand(email, true)),
		);
	program
		.command("reinstate")
		.description("end an account's suspension")
		.argument("<email>", "the account's address", parseEmail)
		.action((email: string) =>
			runCommand(createSuspensionCommand(email, false)),
		);
	program
		.command("verify")
		.description(
			"check files against their hashes, and usage against the rows",
		)
		.action(() => runCommand(createVerifyCommand()));
	program
		.command("recover")
		.description(
			"add the originals that a restored database lacks, and restart the days in Recently deleted",
		)
		.action(() => runCommand(createRecoverCommand()));
	program
		.command("crashes")
		.description("list the app's most frequent crash reports")
		.action(() => runCommand(createCrashesCommand()));
	return program;
}
