import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Row } from '../../../shared/components';
import { ChoiceField, TextField } from '../../../shared/forms';
import {
  useBarrierOptions,
  useControllers,
  useGroups,
} from '../../../shared/hooks';
import { PlacePicker } from '../../map';
import { useFreeChannels } from '../hooks/useControllerBarriers';
import {
  panicChoice,
  placeOf,
  type BarrierFormValues,
} from '../utils/barrierForm';
import { formatCoordinates } from '../utils/coordinates';

const AS_TYPED = { shouldDirty: true, shouldValidate: true };

interface Props {
  form: UseFormReturn<BarrierFormValues>;
  barrierId?: string;
}

/** Announced channels are offered; any other can be typed, for a hub that is not connected yet. */
export function ChannelField({ form }: Props): ReactElement {
  const { t } = useTranslation('devices');
  const { control } = form;
  const [controllerId, chosen] = useWatch({
    control,
    name: ['controllerId', 'channel'],
  });
  const free = useFreeChannels(
    useControllers().find(({ id }) => id === controllerId),
  );
  return (
    <Column gap="xs">
      <TextField
        control={control}
        name="channel"
        label={t('barrier.channel')}
        hint={t(free.length ? 'barrier.channelOffer' : 'barrier.channelHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row wrap>
        {free.map(channel => (
          <Chip
            key={channel}
            icon="connection"
            label={channel}
            selected={channel === chosen}
            onPress={() => form.setValue('channel', channel, AS_TYPED)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function PlaceField({ form, barrierId }: Props): ReactElement {
  const { t } = useTranslation('devices');
  const { control } = form;
  const place = placeOf(useWatch({ control, name: 'place' }));
  return (
    <Column>
      <TextField
        control={control}
        name="place"
        label={t('barrier.place')}
        hint={t('barrier.placeHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <PlacePicker
        value={place}
        barrierId={barrierId}
        onPick={at => form.setValue('place', formatCoordinates(at), AS_TYPED)}
      />
    </Column>
  );
}

export function PanicField({ form, barrierId }: Props): ReactElement {
  const { t } = useTranslation('devices');
  const groups = useGroups().map(({ id, name }) => ({
    value: panicChoice({ groupId: id }),
    label: name,
    detail: t('group'),
  }));
  const barriers = useBarrierOptions().map(({ value, label }) => ({
    value: panicChoice({ barrierId: value }),
    label,
    detail: t(value === barrierId ? 'barrier.panicSelf' : 'common:barrier'),
  }));
  const site = { value: panicChoice({ site: true }), label: t('wholeSite') };
  return (
    <ChoiceField
      control={form.control}
      name="panic"
      look="search"
      label={t('barrier.panic')}
      noneLabel={t('barrier.panicSelf')}
      options={[site, ...groups, ...barriers]}
    />
  );
}
