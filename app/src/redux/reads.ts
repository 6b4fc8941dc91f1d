import { freeze, type UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { areaOf, areas, type Area, type Paged, type RouteName } from '@sitehand/core';
import type { ApiFailure } from '../services/api';
import { callApi } from './call-api';
import type { Dispatch } from './store';

interface ReadArgs {
  name: RouteName;
  input: object;
}

interface Tag {
  type: Area;
  id: RouteName;
}

const everyArea = Object.keys(areas) as Area[];

const baseQuery: BaseQueryFn<ReadArgs, unknown, ApiFailure> = ({ name, input }, { dispatch }) =>
  (dispatch as Dispatch)(callApi(name, input));

function tagOf(name: RouteName): Tag {
  return { type: areaOf(name), id: name };
}

const tagsOf = (_data: unknown, _error: unknown, { name }: ReadArgs): Tag[] => [tagOf(name)];

const oneAnswer = {
  query: (args: ReadArgs) => args,
  providesTags: tagsOf,
};

/** These endpoints serve every GET route of the contract; the hooks add each route's types. */
export const reads = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: everyArea,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    one: build.query<object, ReadArgs>(oneAnswer),
    // Frozen at the top and not compared with the last answer, so that the store never walks it.
    large: build.query<object, ReadArgs>({
      ...oneAnswer,
      structuralSharing: false,
      transformResponse: (data: object) => freeze(data),
    }),
    pages: build.infiniteQuery<Paged<unknown>, ReadArgs, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg: { name, input }, pageParam }) => ({
        name,
        input: { ...input, cursor: pageParam ?? undefined },
      }),
      providesTags: tagsOf,
    }),
  }),
});

export function replaceRead(
  arg: ReadArgs,
  value: object,
  endpointName: 'one' | 'large' = 'one',
): UnknownAction {
  return reads.util.upsertQueryEntries([{ endpointName, arg, value: freeze(value) }]);
}

/** Reads again whatever is on a screen from these areas. */
export function refreshAreas(stale: Area[]): UnknownAction {
  return reads.util.invalidateTags(stale);
}

export function refreshEverything(): UnknownAction {
  return refreshAreas(everyArea);
}

/** Where a write shows, besides its own area, Home and the notifications. */
const alsoShownIn: Partial<Record<Area, Area[]>> = {
  approvals: ['requests', 'shifts'],
  requests: ['approvals', 'shifts', 'workOrders'],
  workOrders: ['requests'],
};

export function refreshAfterWrite(area: Area, except: RouteName[] = []): UnknownAction {
  const stale: Area[] = [area, 'home', 'notifications', ...(alsoShownIn[area] ?? [])];
  const names = stale.flatMap((each) => Object.keys(areas[each]) as RouteName[]);
  return reads.util.invalidateTags(names.filter((name) => !except.includes(name)).map(tagOf));
}
