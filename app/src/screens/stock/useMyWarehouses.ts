import { choicesOf, type Choice } from '../../components';
import { useMe, useRead, type Read } from '../../hooks';

/** The warehouses that this person keeps: those of their facility. */
export function useMyWarehouses(): { read: Read<unknown>; choices: Choice<string>[] } {
  const { facility } = useMe();
  const read = useRead('listWarehouses', {});
  const mine = read.data?.items.filter(({ facilityId }) => facilityId === facility.id) ?? [];
  return { read, choices: choicesOf(mine) };
}
