import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { VIEWPORT_COLORS } from '../../theme';

/** A square picture of a saved view, or a placeholder if its file is missing or unreadable. */
export function Thumbnail({ thumbnailPath, style }) {
  const { t } = useTranslation('savedViews');
  const { files } = useServices();
  const [image, setImage] = useState({ uri: null, isMissing: !thumbnailPath });

  useEffect(() => {
    let isCurrent = true;
    const showUri = (uri) => isCurrent && setImage({ uri, isMissing: !uri });
    if (thumbnailPath) files.getUri(thumbnailPath).then(showUri, () => showUri(null));
    else showUri(null);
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
          onError={() => setImage({ uri: null, isMissing: true })}
          style={StyleSheet.absoluteFill}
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
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: VIEWPORT_COLORS.backgroundCenter,
  },
});
