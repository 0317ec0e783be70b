import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { SLOW_REFRESH_MS, createCache } from '../api/cache';
import { api, currentStanding, resumeSession, watchStanding } from '../api/session';
import { Pending } from '../components/Fetched';
import { MeContext } from '../hooks/useMe';
import { SignInLayout } from '../layouts/SignInLayout';
import { SignIn } from '../pages/SignIn';

function OwnCache({ children }: PropsWithChildren): ReactNode {
  const [cache] = useState(createCache);
  return <QueryClientProvider client={cache}>{children}</QueryClientProvider>;
}

function Member({ children }: PropsWithChildren): ReactNode {
  const me = useQuery({ queryKey: ['me'], queryFn: () => api.me(), refetchInterval: SLOW_REFRESH_MS });
  if (me.data) return <MeContext value={me.data}>{children}</MeContext>;
  return (
    <SignInLayout>
      <Pending error={me.error} refetch={me.refetch} />
    </SignInLayout>
  );
}

/** Sign-in takes the place of the page and leaves the address alone, so a link from an e-mail survives it. */
export function SessionGate({ children }: PropsWithChildren): ReactNode {
  const standing = useSyncExternalStore(watchStanding, currentStanding);
  if (standing.kind === 'signedIn') {
    // The key gives each person an empty cache.
    return (
      <OwnCache key={standing.userId}>
        <Member>{children}</Member>
      </OwnCache>
    );
  }
  return (
    <OwnCache key="nobody">
      <SignInLayout>
        {standing.kind === 'signedOut' ? (
          <SignIn />
        ) : (
          <Pending error={standing.kind === 'unreachable' ? standing.error : null} refetch={resumeSession} />
        )}
      </SignInLayout>
    </OwnCache>
  );
}
