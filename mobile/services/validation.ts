import { z } from 'zod';

// Zod compiles checks with `new Function`, which the web app's security policy forbids.
z.config({ jitless: true });
