import { createContext } from 'react';
import type { Option } from '../types/option';

export interface ShownField {
  label?: string | undefined;
  options?: readonly Option<unknown>[] | undefined;
}

export interface FormHost {
  /** The fields on screen, by name. An error with none of its own is shown beside Save. */
  shownFields: Map<string, ShownField>;
  submit: () => void;
  /** The next navigation asks no question about unsaved changes. */
  allowLeaving: () => void;
}

export const FormContext = createContext<FormHost | null>(null);

/** The edited record as a refused save reported it, after another user's change. */
export const NewerRecordContext = createContext<{
  newer: object | undefined;
  setNewer: (record: object | undefined) => void;
} | null>(null);
