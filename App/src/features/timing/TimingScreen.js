import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState, EntranceView, Screen } from '../../components';
import { createStyles, DETAIL_PANEL_WIDTH, SPACING, useIsWideLayout } from '../../theme';
import { PointDetail, PointDetailSheet } from '../point-detail';
import { LocationNotice } from './LocationNotice';
import { LocationPanel } from './LocationPanel';
import { TimingInputs } from './TimingInputs';
import { TimingResult } from './TimingResult';
import { useTimingForm } from './useTimingForm';
import { useTimingLayout } from './useTimingLayout';

const SHEET_HEIGHT_FRACTION = 0.75;

export function TimingScreen() {
  const styles = useStyles();
  const { t } = useTranslation('timing');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const form = useTimingForm();
  const [wasLocationOpened, setWasLocationOpened] = useState(false);
  const [pointCode, setPointCode] = useState(null);

  const isDetailDocked = isWide && pointCode !== null;
  const layout = useTimingLayout(isDetailDocked ? DETAIL_PANEL_WIDTH : 0);
  // An invalid location stays open, so that its error is visible.
  const isLocationOpen = wasLocationOpened || !form.location.isValid;

  function closeDetailAndNavigate(routeName, params) {
    setPointCode(null);
    navigation.navigate(routeName, params);
  }

  const detailProps = {
    pointCode,
    onClose: () => setPointCode(null),
    onSelectPoint: setPointCode,
    onShowOnBody: () => closeDetailAndNavigate('Atlas', { pointCode }),
    onHighlightMeridian: (meridianId) =>
      closeDetailAndNavigate('Atlas', { meridianIds: [meridianId] }),
    onSuggestCorrection: () => closeDetailAndNavigate('Feedback', { pointCode }),
  };

  return (
    <View style={styles.screen}>
      <Screen
        title={t('title')}
        badge={t('common:forReference')}
        actions={
          <TimingInputs
            form={form}
            isStacked={layout.areInputsStacked}
            isLocationOpen={isLocationOpen}
            onToggleLocation={() => setWasLocationOpened(!isLocationOpen || !form.location.isValid)}
          />
        }
      >
        {isLocationOpen && (
          <LocationPanel form={form} onClose={() => setWasLocationOpened(false)} />
        )}
        {form.input ? (
          <>
            <LocationNotice
              form={form}
              isLocationOpen={isLocationOpen}
              onOpenLocation={() => setWasLocationOpened(true)}
            />
            <TimingResult form={form} layout={layout} onSelectPoint={setPointCode} />
          </>
        ) : (
          <EmptyState icon={CalendarX} title={t('invalid.title')} message={t('invalid.message')} />
        )}
      </Screen>
      {isDetailDocked && (
        <EntranceView
          offsetX={SPACING.xxl}
          style={[
            styles.detailPanel,
            { paddingTop: insets.top, paddingRight: insets.right, paddingBottom: insets.bottom },
          ]}
        >
          <PointDetail {...detailProps} />
        </EntranceView>
      )}
      {!isWide && (
        <PointDetailSheet height={windowHeight * SHEET_HEIGHT_FRACTION} {...detailProps} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  detailPanel: {
    width: DETAIL_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
