export { FieldFrame } from '../components/FieldFrame';
export { ChoiceField, MultiChoiceField, SwitchField } from './ChoiceFields';
export { MenuInput, SearchChoiceInput } from './ChoiceInputs';
export { FormScreen } from './FormScreen';
export { LoadedForm } from './LoadedForm';
export { showServerProblems } from './problems';
export { NumberField, PasswordField, TextField } from './TextFields';
export {
  DateField,
  DateInput,
  DateTimeField,
  TimeField,
  TimeInput,
} from './TimeFields';
export { TimeZoneField } from './TimeZoneField';
export { useField } from './useField';
export type { FieldProps } from './useField';
export { useZodForm } from './useZodForm';
export { WeekGrid } from './weekly/WeekGrid';
export { WeeklyWindowsField } from './weekly/WeeklyWindowsField';
export { daysInWords, patternInWords, patternsOf } from './weekly/windows';
