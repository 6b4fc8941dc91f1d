import { NavigationContext } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Input, Output, Paged, RouteName } from '@sitehand/core';
import { useCallback, useContext, useEffect, useMemo } from 'react';
import { reads, replaceRead } from '../redux/reads';
import { readForgotten, readSaved } from '../redux/saved';
import { useServices } from '../services';
import type { ApiClient, ApiFailure } from '../services/api';
import { isOutOfReach } from '../utils/failures';
import { useStoreDispatch, useStoreValue } from './useStore';

export interface Read<Data> {
  /** The newest answer, or else the copy saved on the phone. */
  data: Data | undefined;
  /** Why the newest try failed. There may be older data beside it. */
  error: ApiFailure | undefined;
  fetching: boolean;
  savedAt: number | undefined;
  reload: () => Promise<void>;
}

interface ReadOptions<Data> {
  /** False for an answer that is not worth keeping on the phone, such as a search's. */
  save?: boolean | ((data: Data) => boolean);
}

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

const freshForMs = 10_000;

/** The app always follows these, so a screen that opens just after they were read need not ask again. */
const alwaysFollowed: RouteName[] = ['getMe', 'getHome'];

function onServerClock(api: ApiClient, phoneTime: number): number {
  return phoneTime + api.now() - Date.now();
}

function useSavedQuery<Data>(
  key: string,
  query: Query<Data>,
  saveIf: ReadOptions<Data>['save'],
  freshMs = freshForMs,
): Read<Data> {
  const { api } = useServices();
  const dispatch = useStoreDispatch();
  const navigation = useContext(NavigationContext);
  const { currentData: data, fulfilledTimeStamp: readAt = 0, refetch } = query;
  // Followed only while it is shown, or saving each answer would draw the screen once more.
  const copy = useStoreValue((state) => (data === undefined ? state.saved[key] : undefined));
  const savedAt = useMemo(() => onServerClock(api, readAt), [api, readAt]);
  const error = query.error as ApiFailure | undefined;
  const outOfReach = !!error && isOutOfReach(error);
  const save = data !== undefined && (typeof saveIf === 'function' ? saveIf(data) : saveIf);

  useEffect(() => {
    if (outOfReach) dispatch(readForgotten(key));
    else if (save) dispatch(readSaved({ key, data, savedAt }));
  }, [data, dispatch, key, outOfReach, save, savedAt]);

  const reload = useCallback(async () => {
    try {
      await refetch();
    } catch {
      // It throws only when there is nothing to read: no input yet, or the screen has closed.
    }
  }, [refetch]);

  // Tabs and the screens under the top one stay mounted, and would otherwise never read again.
  useEffect(
    () => navigation?.addListener('focus', () => void (Date.now() - readAt >= freshMs && reload())),
    [freshMs, navigation, readAt, reload],
  );

  return {
    data: outOfReach ? undefined : (data ?? (copy?.data as Data | undefined)),
    error,
    fetching: query.isFetching,
    savedAt: save ? savedAt : copy?.savedAt,
    reload,
  };
}

/** Reads a GET route. A null input reads nothing yet. `show` puts a write's result on screen at once. */
export function useRead<Name extends RouteName>(
  name: Name,
  input: Input<Name> | null,
  {
    save = true,
    pollMs = 0,
    large = false,
  }: ReadOptions<Output<Name>> & { pollMs?: number; large?: boolean } = {},
): Read<Output<Name>> & { show: (data: Output<Name>) => void } {
  const dispatch = useStoreDispatch();
  const endpoint = large ? 'large' : 'one';
  const query = reads.endpoints[endpoint].useQuery(input ? { name, input } : skipToken, {
    pollingInterval: pollMs,
    refetchOnMountOrArgChange: alwaysFollowed.includes(name) ? freshForMs / 1000 : true,
  });
  const read = useSavedQuery(
    `${name} ${JSON.stringify(input)}`,
    query as Query<Output<Name>>,
    save,
    // Writes on the screen above may have left a large read as it was.
    large ? 0 : freshForMs,
  );

  function show(value: Output<Name>): void {
    if (input) dispatch(replaceRead({ name, input }, value, endpoint));
  }
  return { ...read, show };
}

type ListName = {
  [Name in RouteName]: Output<Name> extends Paged<unknown> ? Name : never;
}[RouteName];

/** Reads a list route, giving the pages so far as one. With `all` it goes on to the last page. */
export function usePagedRead<Name extends ListName>(
  name: Name,
  input: Input<Name> | null,
  { save = true, all = false }: ReadOptions<unknown> & { all?: boolean } = {},
): Read<Output<Name>> & { loadMore: () => void } {
  const query = reads.usePagesInfiniteQuery(input ? { name, input } : skipToken);
  // A list that is wanted whole is saved once, so that no part of it replaces a whole copy.
  const partial = all && query.hasNextPage;
  const read = useSavedQuery(`pages of ${name} ${JSON.stringify(input)}`, query, save && !partial);
  const { fetchNextPage } = query;
  const pages = read.data?.pages;
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isError;

  const loadMore = useCallback(() => {
    if (canLoadMore) void fetchNextPage();
  }, [canLoadMore, fetchNextPage]);

  useEffect(() => {
    if (all && pages) loadMore();
  }, [all, loadMore, pages]);

  const data = useMemo(
    () => pages && { ...pages[pages.length - 1], items: pages.flatMap((page) => page.items) },
    [pages],
  );
  return { ...read, data: data as Output<Name> | undefined, loadMore };
}
