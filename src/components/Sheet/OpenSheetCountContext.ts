import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Lets a sheet tell its screen to hide from screen readers while it is open. */
export const OpenSheetCountContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {});
