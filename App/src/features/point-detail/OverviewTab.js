import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button, ChipGroup, Divider, Notice, SectionHeader, Text } from '../../components';
import { ElementChip } from '../../components/ElementChip';
import { MeridianChip } from '../../components/MeridianChip';
import { getMeridian, getPointTexts } from '../../domain/atlas';
import { createStyles } from '../../theme';
import { BestExcerpt } from '../classics';
import { CategoryList } from './CategoryList';
import { LocationSection } from './LocationSection';

function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

/** A button, not a checkbox: on screens with no model, a press navigates. */
function HighlightChip({ meridianId, ...props }) {
  const isHighlighted = useSelector((state) => state.viewer.highlightedMeridianId === meridianId);
  return (
    <MeridianChip
      meridianId={meridianId}
      isSelected={isHighlighted}
      role="button"
      aria-checked={undefined}
      aria-selected={isHighlighted}
      {...props}
    />
  );
}

/** Lists the point's own meridian first. */
function CrossingMeridians({ point, onHighlightMeridian }) {
  const otherIds = point.intersectingMeridianIds.filter((id) => id !== point.meridianId);
  return (
    <ChipGroup>
      {[point.meridianId, ...otherIds].map((id) => (
        <HighlightChip key={id} meridianId={id} onPress={onHighlightMeridian} />
      ))}
    </ChipGroup>
  );
}

function listOtherNames({ nameZh, nameTraditional, aliases, otherCodes }) {
  return [nameTraditional, ...aliases, ...otherCodes].filter((name) => name !== nameZh);
}

export function OverviewTab({
  point,
  onSeeClassics,
  onHighlightMeridian,
  onShowOnBody,
  onSuggestCorrection,
}) {
  const styles = useStyles();
  const { t } = useTranslation('pointDetail');
  const { location, note, cautions } = getPointTexts(point.code);
  const meridian = getMeridian(point.meridianId);
  const otherNames = listOtherNames(point);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View>
        <ChipGroup>
          <HighlightChip
            meridianId={meridian.id}
            aria-label={t('atlas:fullName', { nameZh: meridian.nameZh, nameEn: meridian.nameEn })}
            onPress={onHighlightMeridian}
          />
          <ElementChip element={point.fiveElement} />
        </ChipGroup>
        <LocationSection
          location={location}
          note={note}
          onShowOnBody={onShowOnBody && (() => onShowOnBody(point.code))}
        />
      </View>
      {cautions.length > 0 && (
        <Notice
          tone="warning"
          title={t('cautionTitle')}
          message={cautions.map((id) => t(`caution.${id}`)).join(' ')}
        />
      )}
      {point.intersectingMeridianIds.length > 0 && (
        <Section title={t('crossings')}>
          <CrossingMeridians point={point} onHighlightMeridian={onHighlightMeridian} />
        </Section>
      )}
      {point.categories.length > 0 && (
        <Section title={t('categories')}>
          <CategoryList categories={point.categories} />
        </Section>
      )}
      <Divider />
      <BestExcerpt pointCode={point.code} onSeeAll={onSeeClassics} />
      {otherNames.length > 0 && (
        <Section title={t('otherNames')}>
          <Text variant="serifSmall" selectable>
            {otherNames.join(' · ')}
          </Text>
        </Section>
      )}
      <Text variant="footnote" color="textSecondary">
        {t('disclaimer')}
      </Text>
      <Button
        icon={MessageSquareText}
        label={t('suggestCorrection')}
        variant="text"
        onPress={() => onSuggestCorrection(point.code)}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  section: { gap: spacing.xs },
}));
