import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { useLedger, useLog } from './log-context';

/** Stays until dismissed, since the write may have been the watch's, with nobody looking. */
export function SaveFailure(): ReactNode {
  const { ledger } = useLog();
  if (!useLedger((state) => state.failure)) return null;
  return (
    <Notice
      tone="danger"
      title="A change was not saved"
      message="It has been undone. Check that this device has space left, then make it again."
      action={{ label: 'Dismiss', onPress: () => ledger.store.setState({ failure: null }) }}
    />
  );
}
