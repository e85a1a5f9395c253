import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Runtime } from '../runtime';
import type { Services } from '../services';
import { refreshQueriesOnWrite } from './refreshQueriesOnWrite';

const RuntimeContext = createContext<Runtime | null>(null);

function createQueryClient(): QueryClient {
  // Queries read local data, so they run offline, and an unused result is cheaper to read again.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => refreshQueriesOnWrite(runtime.database, queryClient), [runtime, queryClient]);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeProvider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
