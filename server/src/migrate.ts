import { applyMigrations } from './db/migrations.ts';
import { databaseSettings, readSettings } from './settings.ts';

await applyMigrations(readSettings(databaseSettings).DATABASE_URL);
console.log('The database is up to date.');
