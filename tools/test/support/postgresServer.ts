import { startThrowawayPostgres } from "../../src/throwawayPostgres";

export default async function setUp() {
  const { url, stop } = await startThrowawayPostgres();
  process.env.TEST_DATABASE_URL = url;
  return stop;
}
