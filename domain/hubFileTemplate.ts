interface NewController {
  /** The instance's base URL. */
  backendUrl: string;
  key: string;
}

/** A hub file that runs as it stands, with one simulated barrier. JSON strings are valid YAML. */
export function hubFileFor({ backendUrl, key }: NewController): string {
  return [
    `backend: ${JSON.stringify(backendUrl)}`,
    `key: ${JSON.stringify(key)}`,
    '# If the backend made its own certificate, copy its tls/ca.pem here:',
    '# caFile: ca.pem',
    'channels:',
    '  # Moves nothing real. Replace it with your wiring.',
    '  trial:',
    '    simulated: true',
    '',
  ].join('\n');
}
