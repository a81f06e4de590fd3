import fc from 'fast-check';

// The same cases on every run. SEED=123 npm run unit tries others.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
