import { Migrator } from 'kysely';
import type { Queries } from './database';
import { MIGRATIONS } from './migrations';

export async function migrate(db: Queries): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
