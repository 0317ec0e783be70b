import { useSearchParams } from 'react-router';
import type { z } from 'zod';

interface Filters {
  /** Undefined where the address has no such filter, or one that makes no sense. */
  read: <Value>(name: string, schema: z.ZodType<Value>) => Value | undefined;
  /** A blank value removes the filter. Any change goes back to the first page. */
  write: (changes: Record<string, string | null | undefined>) => void;
}

/** A page's filters live in its address, so that it can be shared. */
export function useFilters(): Filters {
  const [query, setQuery] = useSearchParams();
  return {
    read: (name, schema) => schema.safeParse(query.get(name) ?? undefined).data,
    write(changes) {
      // `query` lags behind the address while the last change is still being drawn.
      const current = new URLSearchParams(location.search);
      const entries = Object.entries<string | null | undefined>({
        ...Object.fromEntries(current),
        page: null,
        ...changes,
      });
      setQuery(
        entries.flatMap(([name, value]): [string, string][] => (value ? [[name, value]] : [])),
        { replace: true },
      );
    },
  };
}
