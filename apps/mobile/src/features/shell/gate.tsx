import { useQuery } from '@tanstack/react-query';
import { Redirect, usePathname, useUnstableGlobalHref, type Href } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useReadyUserId, useSession } from '@/api';
import { Button, Loaded, Screen } from '@/components/ui';
import { accountQuery } from '@/features/account/me';
import { signOut } from '@/features/account/sign-out';

type Stage = 'visitor' | 'newcomer' | 'member';

interface GateProps {
  admits: Stage;
  children: ReactNode;
}

/** Shows its children to people at one stage, and sends the others to where they belong. */
export function Gate({ admits, children }: GateProps): ReactNode {
  const userId = useReadyUserId();
  if (userId === undefined) return null;
  if (userId === null)
    return admits === 'visitor' ? children : <Detour from={admits} to="visitor" />;
  return (
    <AccountGate key={userId} admits={admits}>
      {children}
    </AccountGate>
  );
}

function AccountGate({ admits, children }: GateProps): ReactNode {
  const account = useQuery(accountQuery);
  if (!account.data) {
    const stuck = account.isError || account.isPaused;
    return (
      <Screen
        width="form"
        footer={stuck && <Button label="Sign out" variant="plain" onPress={() => void signOut()} />}
      >
        <Loaded query={account}>{() => null}</Loaded>
      </Screen>
    );
  }

  const stage = account.data.user.handle === null ? 'newcomer' : 'member';
  if (stage !== admits) return <Detour from={admits} to={stage} />;
  return (
    <>
      {stage === 'member' && <Bookmark />}
      {children}
    </>
  );
}

/** Where to go once let in: the link that was followed, or the screen that a session ended on. */
let wanted: Href | undefined;

/** The router forgets a screen's address when its navigator unmounts, so it is noted before. */
function Bookmark(): null {
  const here = useAddress();
  useEffect(() => {
    wanted = here;
  }, [here]);
  return null;
}

function Detour({ from, to }: { from: Stage; to: Stage }): ReactNode {
  const here = useAddress();
  const left = useSession((state) => state.ended === 'signed-out');
  const [origin] = useState(here);
  const [destination] = useState(() => destinationFor(to));

  useEffect(() => {
    if (from === 'member') wanted = left ? undefined : (wanted ?? origin);
  }, [from, left, origin]);

  return <Redirect href={destination} />;
}

/** The path and its query, without the web app's base path, which the router adds by itself. */
function useAddress(): Href {
  return (usePathname() + useUnstableGlobalHref().replace(/^[^?]*/, '')) as Href;
}

function destinationFor(stage: Stage): Href {
  if (stage === 'member') return wanted ?? '/';
  return stage === 'visitor' ? '/welcome' : '/setup';
}
