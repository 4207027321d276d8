import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createFakeStorage } from './createFakeStorage';

export function createFakeServices(overrides) {
  return {
    appVersion: '1.0.0',
    createId: randomUUID,
    loadAssetBytes: async (assetPath) => new Uint8Array(fs.readFileSync(assetPath)),
    location: { getPosition: jest.fn() },
    storage: createFakeStorage(),
    ...overrides,
  };
}
