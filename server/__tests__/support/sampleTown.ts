/** The sample town that globalSetup imported. All test files share it, so none may write to it. */
export const sampleTown = {
  databaseUrl: process.env.SAMPLE_TOWN_DATABASE_URL!,
  dataDirectory: process.env.SAMPLE_TOWN_DATA_DIRECTORY!,
};
