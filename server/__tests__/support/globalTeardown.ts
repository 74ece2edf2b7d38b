export default async function dropSampleTown() {
  await globalThis.sampleTownDatabase.drop();
}
