import type { ReactNode } from 'react';
import type { Read } from '../../hooks';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface LoadedProps<Data> {
  read: Read<Data>;
  /** The heights of the blocks that stand in while it loads. */
  skeleton: readonly number[];
  children: (data: Data) => ReactNode;
}

/** A read's data once there is any; until then its skeleton or its error. */
export function Loaded<Data>({ read, skeleton, children }: LoadedProps<Data>): ReactNode {
  if (read.data !== undefined) return children(read.data);
  if (read.error && !read.fetching)
    return <ErrorState error={read.error} onRetry={() => void read.reload()} />;
  return <Skeleton heights={skeleton} />;
}
