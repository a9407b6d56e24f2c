import { createContext } from 'react';

export interface FormHost {
  /** Names of the fields on screen. An error with none of its own is shown beside Save. */
  shownFields: Set<string>;
  submit: () => void;
  /** The next navigation asks no question about unsaved changes. */
  allowLeaving: () => void;
}

export const FormContext = createContext<FormHost | null>(null);
