import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { createFakeClassicsLibrary } from './createFakeClassicsLibrary';
import { createFakeFeedbackClient } from './createFakeFeedbackClient';
import { createFakeFiles } from './createFakeFiles';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeStorage } from './createFakeStorage';

function createFakeViewportController() {
  return {
    captureImage: jest.fn(async () => 'file:///capture.jpg'),
    flyToPoint: jest.fn(),
    getCamera: () => ({ position: [0, 1, 3], target: [0, 1, 0], zoom: 1 }),
    reset: jest.fn(),
    setCamera: jest.fn(),
    showRegion: jest.fn(),
    showView: jest.fn(),
    subscribeToCameraRest: () => () => {},
  };
}

export function createFakeServices(overrides) {
  return {
    appVersion: '1.0.0',
    classicsLibrary: createFakeClassicsLibrary(),
    createId: randomUUID,
    feedbackClient: createFakeFeedbackClient(),
    files: createFakeFiles(),
    loadAssetBytes: async (assetPath) => new Uint8Array(fs.readFileSync(assetPath)),
    location: { getPosition: jest.fn() },
    network: createFakeNetwork(),
    share: { shareImage: jest.fn(async () => {}) },
    storage: createFakeStorage(),
    viewportController: createFakeViewportController(),
    ...overrides,
  };
}
