import * as z from '@junkyard/contract/zod';

// Zod compiles checks with `new Function`, which the web app's security policy forbids.
z.config({ jitless: true });
