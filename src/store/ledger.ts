import { z } from 'zod';
import { savedStore } from './savedStore';

export const useLedger = savedStore({
  name: 'ledger',
  version: 1,
  schema: z.object({}),
  initial: {},
});
