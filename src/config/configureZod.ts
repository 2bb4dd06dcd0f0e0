import { z } from 'zod';

// By default zod compiles validators with `new Function`. The web's content security policy forbids
// that, and Hermes has no JIT to gain from it. It must be set before any schema is created.
z.config({ jitless: true });
