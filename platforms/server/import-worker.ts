export { runPlanTask as default } from '../../src/server/features/imports/parsing/worker-task';
