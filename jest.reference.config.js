import { nodeProject } from './jest.config.js';

export default {
  ...nodeProject,
  roots: ['<rootDir>/App/test/reference'],
  testMatch: ['**/*.reference.js'],
  testTimeout: 120_000,
};
