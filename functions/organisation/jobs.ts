export async function runOrganisationJobs(): Promise<void> {}
