export async function runFinanceJobs(): Promise<void> {}
