import { defineConfig } from 'vitest/config';

const limits = {
  testTimeout: 30_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 5000 } },
};

export default defineConfig({
  test: {
    // The default leaves a core idle, which on two cores doubles the time.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...limits,
          name: 'node',
          include: ['__tests__/**/*.test.ts'],
          exclude: ['__tests__/peers/**'],
        },
      },
      {
        test: {
          ...limits,
          name: 'peers',
          include: ['__tests__/peers/**/*.test.ts'],
        },
      },
    ],
  },
});
