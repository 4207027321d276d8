import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge, FloatingBar, Icon, IconButton, Text, Touchable } from '../../components';
import { createStyles, TOUCH_TARGET_SIZE } from '../../theme';
import { CameraViews } from './CameraViews';
import { Toolbar } from './Toolbar';

const SEARCH_MAX_WIDTH = 360;

function LayersButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  const layerCount = useSelector(
    ({ layers }) => layers.meridianIds.length + layers.categories.length,
  );
  return (
    <FloatingBar>
      <Touchable aria-label={t('layers.title')} onPress={onPress} style={styles.button}>
        <Icon icon={Layers} />
        <Text>{t('layers.title')}</Text>
        <Badge label={String(layerCount)} />
      </Touchable>
    </FloatingBar>
  );
}

function SearchButton({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');
  return (
    <FloatingBar style={styles.search}>
      <Touchable
        aria-label={t('search.label')}
        onPress={onPress}
        style={[styles.button, styles.fill]}
      >
        <Icon icon={Search} color="textSecondary" />
        <Text color="textSecondary" numberOfLines={1} style={styles.fill}>
          {t('search.placeholder')}
        </Text>
      </Touchable>
    </FloatingBar>
  );
}

/** The controls along the top of the viewport: one row, or two columns of icons when `isCompact`. */
export function TopControls({
  isCompact,
  isLayersOpen,
  onOpenLayers,
  onOpenSearch,
  ...toolbarProps
}) {
  const styles = useStyles();
  const { t } = useTranslation('viewer');

  if (isCompact) {
    return (
      <View style={styles.row}>
        <View style={styles.column}>
          <FloatingBar>
            <IconButton icon={Layers} label={t('layers.title')} onPress={onOpenLayers} />
          </FloatingBar>
          <CameraViews isCompact />
        </View>
        <View style={styles.column}>
          <FloatingBar>
            <IconButton icon={Search} label={t('search.label')} onPress={onOpenSearch} />
          </FloatingBar>
          <Toolbar buttonCount={2} isVertical {...toolbarProps} />
        </View>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.fill, styles.leading]}>
        {!isLayersOpen && <LayersButton onPress={onOpenLayers} />}
        <SearchButton onPress={onOpenSearch} />
      </View>
      <Toolbar buttonCount={4} {...toolbarProps} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  leading: { justifyContent: 'flex-start' },
  column: { gap: spacing.sm, pointerEvents: 'box-none' },
  fill: { flex: 1 },
  search: { flex: 1, maxWidth: SEARCH_MAX_WIDTH },
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));
