import { startLeakStandIn } from './leaks.ts';

/** For `test.extend`: a `standIn` that the server asks, answering as `provider`. */
export function leakFixtures(provider = 'xposedornot') {
  return {
    provider: [provider, { option: true }],
    standIn: async ({ provider }, use) => {
      const standIn = await startLeakStandIn({ provider });
      await use(standIn);
      await standIn.close();
    },
    serverEnv: ({ standIn }, use) => use(standIn.env),
  };
}
