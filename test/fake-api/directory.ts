import type { Category, Me, Named, Person, Product, Warehouse } from '@sitehand/core';
import { demoFacility } from '../../dev/demo/people';
import type { FakeRoutes } from './fake-api';

export const newId = () => crypto.randomUUID();
export const onePage = <Item>(items: Item[]) => ({ items, nextCursor: null });

export function fakePerson(changes: Partial<Me> = {}): Me {
  return {
    id: newId(),
    username: `user.${newId()}`,
    fullName: 'Alex Morgan',
    roles: ['staff'],
    unit: { id: newId(), name: 'Maintenance' },
    managedUnits: [],
    facility: {
      ...demoFacility,
      id: newId(),
      name: 'North Plant',
      allowedBssids: [],
      utcOffsets: [{ from: '2017-01-01T00:00:00.000Z', minutes: 180 }],
    },
    ...changes,
  };
}

export type FakeDirectory = ReturnType<typeof fakeDirectory>;

/** One account, and the lists that administrators keep. */
export function fakeDirectory() {
  const me = fakePerson();
  const directory = {
    me,
    password: newId(),
    tokens: new Set<string | null>(),
    units: [me.unit] as Named[],
    members: [me] as Person[],
    categories: [] as Category[],
    warehouses: [] as Warehouse[],
    products: [] as Product[],
    routes: {
      signIn({ username, password }) {
        if (username !== directory.me.username || password !== directory.password) {
          throw { status: 401, code: 'invalid_credentials', message: 'Invalid credentials' };
        }
        const accessToken = newId();
        directory.tokens.add(accessToken);
        return { accessToken, user: directory.me };
      },
      signOut() {
        directory.tokens.clear();
        return {};
      },
      changePassword({ current, next }) {
        if (current !== directory.password) {
          throw {
            status: 422,
            code: 'wrong_password',
            field: 'current',
            message: 'This is not your current password',
          };
        }
        directory.password = next;
        return {};
      },
      getMe: () => directory.me,
      listUnits: () => onePage(directory.units),
      listUnitMembers: () => ({ ...onePage(directory.members), supervisor: null }),
      listPeople: () =>
        onePage(directory.members.map((person) => ({ ...person, unitName: me.unit.name }))),
      listFacilities: () => onePage([directory.me.facility]),
      listCategories: () => onePage(directory.categories),
      listWarehouses: () => onePage(directory.warehouses),
      listProducts: () => onePage(directory.products),
    } as FakeRoutes,
  };
  return directory;
}
