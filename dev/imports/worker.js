import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the thread that starts it.
register();

export default (await import('../../platforms/server/import-worker.ts')).default;
