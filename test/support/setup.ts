import fc from 'fast-check';

process.env.TZ = 'Europe/Paris';
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 1) });
