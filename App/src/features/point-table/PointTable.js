import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { MeridianSwatch, Text } from '../../components';
import { getMeridians, getServingPoint } from '../../domain/atlas';
import { createStyles, SPACING, useFontScale } from '../../theme';
import { PointCell } from './PointCell';

const FIVE_SHU_TYPES = ['well', 'spring', 'stream', 'river', 'sea'];
const COLUMN_TYPES = [...FIVE_SHU_TYPES, 'source', 'connecting', 'cleft', 'frontMu', 'backShu'];
const HEADING_TEXT_WIDTH = 84;
const COLUMN_WIDTH = 94;

/** A row whose first cell stays in view, by moving with the horizontal offset `scrollX`. */
function TableRow({ scrollX, heading, renderCell }) {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View role="row" style={styles.row}>
      <Animated.View
        style={[
          styles.rowHeading,
          {
            width: SPACING.xl + HEADING_TEXT_WIDTH * fontScale,
            transform: [{ translateX: scrollX }],
          },
        ]}
      >
        {heading}
      </Animated.View>
      {COLUMN_TYPES.map((type) => (
        <View key={type} style={[styles.cell, { width: COLUMN_WIDTH * fontScale }]}>
          {renderCell(type)}
        </View>
      ))}
    </View>
  );
}

/** The points that serve each regular meridian, by role. It scrolls on both axes. */
export function PointTable({ onSelectPoint }) {
  const styles = useStyles();
  const { t } = useTranslation('atlas');
  const [scrollX] = useState(() => new Animated.Value(0));
  const meridians = getMeridians().filter((meridian) => meridian.kind === 'regular');

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      })}
      contentContainerStyle={styles.content}
    >
      <View role="table" aria-label={t('pointTable:title')} style={styles.table}>
        <TableRow
          scrollX={scrollX}
          renderCell={(type) => (
            <Text
              role="columnheader"
              variant="labelStrong"
              color="textSecondary"
              style={styles.columnHeading}
            >
              {t(`category.${type}`)}
            </Text>
          )}
        />
        <ScrollView nestedScrollEnabled>
          {meridians.map(({ id, color }) => (
            <TableRow
              key={id}
              scrollX={scrollX}
              heading={
                <>
                  <MeridianSwatch color={color} />
                  <Text role="rowheader" variant="label">
                    {t(`meridian.${id}`)}
                  </Text>
                </>
              }
              renderCell={(type) => (
                <PointCell
                  point={getServingPoint(id, type)}
                  roleLabel={`${t(`meridian.${id}`)} ${t(`category.${type}`)}`}
                  isElementShown={FIVE_SHU_TYPES.includes(type)}
                  onPress={onSelectPoint}
                />
              )}
            />
          ))}
        </ScrollView>
      </View>
    </Animated.ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  content: { flexGrow: 1, paddingRight: spacing.lg, paddingBottom: spacing.lg },
  table: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  rowHeading: {
    zIndex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xl,
    backgroundColor: colors.surface,
  },
  columnHeading: { paddingVertical: spacing.xs, textAlign: 'center' },
  cell: { flexGrow: 1, padding: spacing.xxs },
}));
