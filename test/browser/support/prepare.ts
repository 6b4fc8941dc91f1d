import { requirePostgres } from '../../../dev/postgres.ts';
import { buildPreview } from '../../../dev/preview-host.ts';

export default async function prepare() {
  await requirePostgres();
  await buildPreview();
}
