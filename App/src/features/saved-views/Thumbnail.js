import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { VIEWPORT_COLORS } from '../../theme';

/** Of the height that a square crop removes, the part above it. A centred crop would cut off the head. */
const TOP_CROP_FRACTION = 0.15;

async function loadImage(files, thumbnailPath) {
  const uri = thumbnailPath && (await files.getUri(thumbnailPath));
  if (!uri) return { isMissing: true };
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject),
  );
}

function getCropStyle({ width, height }) {
  const heightPercent = 100 * Math.max(height / width, 1);
  return { height: `${heightPercent}%`, top: `${(100 - heightPercent) * TOP_CROP_FRACTION}%` };
}

/** A square picture of a saved view, or a placeholder if its file is missing or unreadable. */
export function Thumbnail({ thumbnailPath, style }) {
  const { t } = useTranslation('savedViews');
  const { files } = useServices();
  const [image, setImage] = useState({});

  useEffect(() => {
    let isCurrent = true;
    loadImage(files, thumbnailPath).then(
      (loadedImage) => isCurrent && setImage(loadedImage),
      () => isCurrent && setImage({ isMissing: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, thumbnailPath]);

  return (
    <View style={[styles.frame, style]}>
      {image.uri && (
        <Image
          testID="thumbnail"
          source={{ uri: image.uri }}
          resizeMode="cover"
          resizeMethod="resize"
          style={[styles.image, getCropStyle(image)]}
        />
      )}
      {image.isMissing && (
        <View accessible role="img" aria-label={t('noThumbnail')}>
          <Icon icon={ImageOff} size="lg" color="outline" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%' },
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: VIEWPORT_COLORS.backgroundCenter,
  },
});
