export { FieldFrame } from '../components/FieldFrame';
export { ChoiceField, MultiChoiceField, SwitchField } from './ChoiceFields';
export { MenuInput, SearchChoiceInput } from './ChoiceInputs';
export { FormDialog } from './FormDialog';
export { FormScreen } from './FormScreen';
export { LeaveQuestion } from './LeaveQuestion';
export { LoadedForm } from './LoadedForm';
export { MissingChoices } from './MissingChoices';
export { showServerProblems } from './problems';
export { NumberField, PasswordField, TextField } from './TextFields';
export {
  DateField,
  DateInput,
  TimeInput,
  DateTimeField,
  TimeField,
} from './TimeFields';
export { TimeZoneField } from './TimeZoneField';
export { useField } from './useField';
export { useLeaveGuard } from './useLeaveGuard';
export { useZodForm } from './useZodForm';
export { WeekGrid } from './weekly/WeekGrid';
export { WeeklyWindowsField } from './weekly/WeeklyWindowsField';
export { patternInWords, patternsOf } from './weekly/windows';
export { SecretKept } from './SecretKept';
