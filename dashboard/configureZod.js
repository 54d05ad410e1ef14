import { config } from 'zod';

// Otherwise zod probes for eval when a schema is created, which violates the Content-Security-Policy.
config({ jitless: true });
