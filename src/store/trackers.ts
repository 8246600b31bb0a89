import { z } from 'zod';
import { savedStore } from './savedStore';

export const useTrackers = savedStore({
  name: 'trackers',
  version: 1,
  schema: z.object({}),
  initial: {},
});
