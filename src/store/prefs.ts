import { z } from 'zod';
import { savedStore } from './savedStore';

export const usePrefs = savedStore({
  name: 'prefs',
  version: 1,
  schema: z.object({}),
  initial: {},
});
