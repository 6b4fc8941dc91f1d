import { afterAll } from 'vitest';
import { createWorld } from './world.ts';

/** One world for a whole test file. Each test adds the people that it needs. */
export async function worldForFile(...options: Parameters<typeof createWorld>) {
  const world = await createWorld(...options);
  afterAll(() => world.end());
  return world;
}
