import type { z } from 'zod';

export type Path = readonly PropertyKey[];

export interface Problem {
  path: Path;
  message: string;
}

/** Parses, and words what is wrong for an installer. No message quotes a value, which may be a secret. */
export function check<Shape>(
  schema: z.ZodType<Shape>,
  input: unknown,
  at: Path = [],
): { value?: Shape; problems: Problem[] } {
  const { data, error } = schema.safeParse(input, { error: wording });
  const problems = (error?.issues ?? []).flatMap(issue =>
    issue.code === 'unrecognized_keys'
      ? issue.keys.map(key => ({
          path: [...at, ...issue.path, key],
          message: 'No such setting here',
        }))
      : [{ path: [...at, ...issue.path], message: issue.message }],
  );
  return { value: data, problems };
}

function wording(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'This setting is missing';
  if (issue.code === 'invalid_value')
    return `Use one of ${issue.values.join(', ')}`;
  if (issue.code === 'invalid_key') return 'This name cannot be used here';
  if (issue.code !== 'invalid_type') return undefined;
  return issue.expected === 'string'
    ? 'Give one value; put it in quotes if it starts with { or ['
    : 'Give settings as "name: value", indented under it';
}
