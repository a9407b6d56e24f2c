import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import {
  nightPart,
  nightPartsThatDiffer,
  type NightPart,
  type NightSetup,
} from '../../../../domain/night';
import { Button, IconText, StatusCard, Text } from '../../../shared/components';
import { useBarriers } from '../../../store/site';
import { useNameSummary } from '../../emergency';

interface Props {
  groupId: string;
  /** As in the form. */
  night: NightSetup;
  /** The parts that every member will get. */
  saved: NightPart[];
  onUseForAll: (part: NightPart) => void;
}

function inWords(t: TFunction, night: NightSetup, part: NightPart): string {
  if (part !== 'times')
    return t(night[part] ? 'nightSetup.on' : 'nightSetup.off');
  if (night.from === null || night.to === null) return t('nightSetup.byHand');
  const edge = (at: string, shift: number): string =>
    (at.includes(':') ? at : t(`nightSetup.kind.${at}`)) +
    (shift ? ` ${shift > 0 ? '+' : ''}${shift} min` : '');
  return `${edge(night.from, night.fromOffsetMinutes)} – ${edge(night.to, night.toOffsetMinutes)}`;
}

/** Where a group's members have something else than the form shows, and whether saving replaces it. */
export function NightDifferences({
  groupId,
  night,
  saved,
  onUseForAll,
}: Props): ReactElement {
  const { t } = useTranslation('modes');
  const summarise = useNameSummary();
  const members = useBarriers().filter(each => each.groupIds.includes(groupId));

  function card(part: NightPart): ReactElement | null {
    const byValue = new Map<string, Barrier[]>();
    for (const member of members) {
      if (!nightPartsThatDiffer(member.night, night).includes(part)) continue;
      const value = inWords(t, member.night, part);
      byValue.set(value, [...(byValue.get(value) ?? []), member]);
    }
    if (byValue.size === 0) return null;
    const replaced = saved.includes(part);
    const name = t(`nightSetup.part.${part}`);
    return (
      <StatusCard
        key={part}
        tone={replaced ? 'warn' : 'soft'}
        accessibilityLabel={name}
      >
        <IconText
          icon={replaced ? 'alert' : 'not-equal-variant'}
          tone={replaced ? 'warn' : 'plain'}
        >
          {t(replaced ? 'nightSetup.replaced' : 'nightSetup.kept', {
            part: name,
          })}
        </IconText>
        {[...byValue].map(([value, having]) => (
          <Text
            key={value}
            variant="small"
            tone="soft"
          >{`${summarise(having)}: ${value}`}</Text>
        ))}
        {!replaced && (
          <Button
            compact
            kind="outline"
            label={t('nightSetup.useForAll', {
              value: inWords(t, night, part),
            })}
            onPress={() => onUseForAll(part)}
          />
        )}
      </StatusCard>
    );
  }
  return <>{nightPart.options.map(card)}</>;
}
