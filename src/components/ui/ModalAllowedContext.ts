import { createContext } from 'react';

/** False while the platform cannot present a `Modal`. Dialogs and sheets wait for true. */
export const ModalAllowedContext = createContext(true);
