import { config } from 'zod';

// Zod otherwise probes for `eval` when a schema is declared, which violates the security policy.
config({ jitless: true });
