// `expo` comes first: it installs the globals that other libraries need at load.
import { registerRootComponent } from 'expo';
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createRootComponent } from '../src/Root';
import { createViewportController } from '../src/scene';
import { cancelEmulatedClicks } from './cancelEmulatedClicks';
import { createClassicsLibrary } from './classicsLibrary';
import { emulateBackButton } from './emulateBackButton';
import { files } from './files';
import { linking } from './linking';
import { loadAssetBytes } from './loadAssetBytes';
import { location } from './location';
import { share } from './share';
import { snapshot } from './snapshot';
import { installWheelZoom } from './wheelZoom';

const services = {
  classicsLibrary: createClassicsLibrary(),
  createId: randomUUID,
  files,
  loadAssetBytes,
  location,
  share,
  snapshot,
  storage: AsyncStorage,
  viewportController: createViewportController(),
};

cancelEmulatedClicks();
emulateBackButton();
installWheelZoom(services.viewportController);
registerRootComponent(createRootComponent({ services, linking }));
