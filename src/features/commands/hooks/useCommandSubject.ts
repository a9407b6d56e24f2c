import { useTranslation } from 'react-i18next';
import type { CommandInput } from '../../../../domain/command';
import { useGroups, useSiteName } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';

/** The names that a command's texts are filled with. */
export function useCommandSubject(input: CommandInput): {
  name: string;
  output: string;
} {
  const { t } = useTranslation('commands');
  const barrier = useBarrier(input.barrierId);
  const group = useGroups().find(({ id }) => id === input.groupId);
  const siteName = useSiteName();
  const outputName = input.outputName ?? '';
  const label = barrier?.outputs.find(({ name }) => name === outputName)?.label;
  return {
    name: (input.site ? siteName : (barrier ?? group)?.name) ?? '',
    output:
      label ?? t(`reservedOutput.${outputName}`, { defaultValue: outputName }),
  };
}
