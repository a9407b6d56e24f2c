/** A problem that whoever runs the command can fix. Its message is printed as one line, with no stack. */
export class StartupError extends Error {}

export function messageOf(error: unknown): string {
  // A refused connection to a name with several addresses has only inner messages.
  if (error instanceof AggregateError) return messageOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
