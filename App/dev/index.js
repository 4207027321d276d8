// `expo` comes first: it installs the globals that other libraries need at load.
import { registerRootComponent } from 'expo';
import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createRootComponent } from '../src/Root';
import { cancelEmulatedClicks } from './cancelEmulatedClicks';
import { linking } from './linking';
import { loadAssetBytes } from './loadAssetBytes';

const services = {
  createId: randomUUID,
  loadAssetBytes,
  storage: AsyncStorage,
};

cancelEmulatedClicks();
registerRootComponent(createRootComponent({ services, linking }));
