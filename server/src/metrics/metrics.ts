import { Gauge, Histogram } from "prom-client";

export const requestDuration = new Histogram({
	name: "cratewell_http_request_duration_seconds",
	help: "Time to answer an HTTP request",
	labelNames: ["method", "route", "status"],
	buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
});

export const jobDuration = new Histogram({
	name: "cratewell_job_duration_seconds",
	help: "Time to run one attempt of a job",
	labelNames: ["name", "outcome"],
	buckets: [0.025, 0.1, 0.5, 2, 10, 60, 600],
});

export const waitingJobCount = new Gauge({
	name: "cratewell_jobs_waiting",
	help: "Jobs that are due and have no worker yet, across all servers",
	aggregator: "max",
});
