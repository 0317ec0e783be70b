import { readAppLink, type AppLink } from '@fleet-tyres/shared';
import { useCallback, useEffect, useState } from 'react';
import { forgetLink, watchLinks } from '../device/links';
import { serverAddress } from '../device/server-address';
import { chooseServer, chosenServer } from '../storage/servers';

interface Joining {
  /** Null when none has been chosen, and undefined until storage has said. */
  address: string | null | undefined;
  isFixed: boolean;
  isUnreadable: boolean;
  readAgain: () => void;
  /** Another server, which nothing is sent to until the user confirms it. */
  offered: string | null;
  /** Whom the last link invited to the present server. */
  invitedEmail: string | null;
  offer: (link: AppLink) => void;
  confirm: () => Promise<void>;
  dropLink: () => void;
}

/** Which server the app talks to: the build's own, or one from a link or the keyboard. */
export function useJoining(): Joining {
  const fixed = serverAddress();
  const [address, setAddress] = useState<string | null | undefined>(fixed ?? undefined);
  const [isUnreadable, setIsUnreadable] = useState(false);
  const [link, setLink] = useState<AppLink | null>(null);

  const read = useCallback(() => {
    if (fixed === null) chosenServer().then(setAddress, () => setIsUnreadable(true));
  }, [fixed]);
  useEffect(read, [read]);
  useEffect(() => watchLinks((text) => setLink(readAppLink(text))), []);
  const dropLink = useCallback(() => {
    forgetLink();
    setLink(null);
  }, []);

  const offered = link && link.server !== readAppLink(address ?? '')?.server ? link.server : null;
  return {
    address,
    isFixed: fixed !== null,
    isUnreadable,
    readAgain: read,
    offered,
    invitedEmail: offered === null ? (link?.email ?? null) : null,
    offer: setLink,
    dropLink,
    async confirm() {
      if (offered === null) return;
      await chooseServer(offered);
      setAddress(offered);
    },
  };
}
