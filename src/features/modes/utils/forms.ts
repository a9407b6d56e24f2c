import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { id } from '../../../../domain/fields';
import { nightSetup } from '../../../../domain/night';
import { outputList } from '../../../../domain/outputs';

type FormOf<Schema extends z.ZodType<object, object>> = UseFormReturn<
  z.input<Schema>,
  unknown,
  z.output<Schema>
>;

/** With no group, the set-up is for the one barrier. */
export const nightForm = z.object({
  groupId: id.nullable(),
  night: nightSetup,
});
export type NightForm = FormOf<typeof nightForm>;

export const outputsForm = z.object({ outputs: outputList });
export type OutputsForm = FormOf<typeof outputsForm>;
