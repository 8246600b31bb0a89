import isEqual from 'lodash/isEqual';
import { useLedger, type Ledger } from '@/store/ledger';

/** Rolls back and throws if the write fails, because a restart would repeat unrecorded alerts. */
export async function saveLedger(ledger: Ledger): Promise<void> {
  const previous = useLedger.getState();
  // `copies` changes with every basket, so it is written only along with other changes.
  if (isEqual({ ...ledger, copies: previous.copies }, previous)) return;
  if (await useLedger.save(ledger)) return;
  useLedger.setState(previous, true);
  throw new Error('Writing the alert ledger failed.');
}
