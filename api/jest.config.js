import { nodeProject } from '../jest.config.js';

export default {
  ...nodeProject,
  globalSetup: './test/support/checkPostgres.js',
  maxWorkers: 2,
  testTimeout: 60_000,
};
