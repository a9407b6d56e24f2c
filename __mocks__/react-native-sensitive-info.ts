/** What the phone's keychain holds. */
export const keychain = new Map<string, string>();

export const setItem = jest.fn(
  async (key: string, value: string) => void keychain.set(key, value),
);
export const getItem = jest.fn(async (key: string) =>
  keychain.has(key) ? { key, value: keychain.get(key) } : null,
);
export const deleteItem = jest.fn(async (key: string) => keychain.delete(key));
