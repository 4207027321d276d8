// `expo` comes first: it installs the globals that other libraries need at load.
import { registerRootComponent } from 'expo';
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createRootComponent } from '../src/Root';
import { createViewportController } from '../src/scene';
import { createFeedbackClient } from '../src/services/device/feedbackClient';
import { apiUrl } from './apiUrl';
import { appVersion } from './appVersion';
import { cancelEmulatedClicks } from './cancelEmulatedClicks';
import { createClassicsLibrary } from './classicsLibrary';
import { emulateBackButton } from './emulateBackButton';
import { files } from './files';
import { hideModalFocusRing } from './hideModalFocusRing';
import { linking } from './linking';
import { loadAssetBytes } from './loadAssetBytes';
import { location } from './location';
import { network } from './network';
import { share } from './share';
import { snapshot } from './snapshot';
import { installWheelZoom } from './wheelZoom';

const services = {
  appVersion,
  classicsLibrary: createClassicsLibrary(),
  createId: randomUUID,
  feedbackClient: createFeedbackClient(apiUrl),
  files,
  loadAssetBytes,
  location,
  network,
  share,
  snapshot,
  storage: AsyncStorage,
  viewportController: createViewportController(),
};

cancelEmulatedClicks();
emulateBackButton();
hideModalFocusRing();
installWheelZoom(services.viewportController);
registerRootComponent(createRootComponent({ services, linking }));
