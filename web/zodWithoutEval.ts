import { z } from 'zod';

// Zod's probe for eval would be reported as a breach of the content security policy.
z.config({ jitless: true });
