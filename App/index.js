// `expo` comes first: it installs the globals that other libraries need at load.
import { registerRootComponent } from 'expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { classicsLibrary } from './src/domain/classics';
import { createRootComponent } from './src/Root';
import { createViewportController } from './src/scene';
import { getApiUrl } from './src/services/device/apiUrl';
import { appVersion } from './src/services/device/appVersion';
import { createFeedbackClient } from './src/services/device/feedbackClient';
import { files } from './src/services/device/files';
import { loadAssetBytes } from './src/services/device/loadAssetBytes';
import { location } from './src/services/device/location';
import { network } from './src/services/device/network';
import { share } from './src/services/device/share';
import { snapshot } from './src/services/device/snapshot';

const services = {
  appVersion,
  classicsLibrary,
  createId: randomUUID,
  feedbackClient: createFeedbackClient(getApiUrl()),
  files,
  loadAssetBytes,
  location,
  network,
  share,
  snapshot,
  storage: AsyncStorage,
  viewportController: createViewportController(),
};

registerRootComponent(createRootComponent({ services }));
