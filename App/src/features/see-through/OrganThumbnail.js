import { Image } from 'react-native';

const SIZE = 48;
const IMAGES = {
  heart: require('../../../generated/organ-thumbnails/heart.png'),
  lung: require('../../../generated/organ-thumbnails/lung.png'),
  liver: require('../../../generated/organ-thumbnails/liver.png'),
  spleen: require('../../../generated/organ-thumbnails/spleen.png'),
  kidney: require('../../../generated/organ-thumbnails/kidney.png'),
  stomach: require('../../../generated/organ-thumbnails/stomach.png'),
  gallbladder: require('../../../generated/organ-thumbnails/gallbladder.png'),
  smallIntestine: require('../../../generated/organ-thumbnails/smallIntestine.png'),
  largeIntestine: require('../../../generated/organ-thumbnails/largeIntestine.png'),
  bladder: require('../../../generated/organ-thumbnails/bladder.png'),
  tripleBurner: require('../../../generated/organ-thumbnails/tripleBurner.png'),
};

export function OrganThumbnail({ organId, style }) {
  return (
    <Image aria-hidden source={IMAGES[organId]} style={[{ width: SIZE, height: SIZE }, style]} />
  );
}
