import { configDefaults, defineConfig } from 'vitest/config';

const FUZZ_TESTS = 'tests/**/fuzz.test.ts';
/** An input that makes a parser exceed this ends the worker, which fails the run. */
const FUZZ_HEAP_MEGABYTES = 128;

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', exclude: [...configDefaults.exclude, FUZZ_TESTS] } },
      {
        extends: true,
        test: {
          name: 'fuzz',
          include: [FUZZ_TESTS],
          execArgv: [`--max-old-space-size=${FUZZ_HEAP_MEGABYTES}`],
        },
      },
    ],
  },
});
