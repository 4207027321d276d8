// The package's native entry point is CommonJS and would load a second copy of three.
export {
  Canvas,
  useFrame,
  useThree,
} from '@react-three/fiber/native/dist/react-three-fiber-native.esm.js';
