import { fileURLToPath } from 'node:url';

// This file stays directly in src/, so that the path also holds from the bundle in dist/.
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));
