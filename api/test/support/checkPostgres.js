import { describeMissingPostgres } from '../../dev/administration.js';
import { createTemporaryDatabase } from './temporaryDatabase.js';

/** Ends the run with one line unless a temporary database can be created. */
export default async function checkPostgres() {
  try {
    const database = await createTemporaryDatabase();
    await database.drop();
  } catch (error) {
    console.error(describeMissingPostgres(error));
    process.exit(1);
  }
}
