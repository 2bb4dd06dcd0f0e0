import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryView } from '../QueryView';
import { Sheet } from './Sheet';

interface SheetQueryViewProps<Data> {
  /** The title of the sheet that reports a failed query. */
  title: string;
  query: UseQueryResult<Data>;
  /** Renders its own `Sheet`. */
  children(data: Data): ReactNode;
}

/** Waits for a local query before showing a sheet, so that it opens once, at its final height. */
export function SheetQueryView<Data>({
  title,
  query,
  children,
}: SheetQueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return null;
  return (
    <Sheet title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  );
}
