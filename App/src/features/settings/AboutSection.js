import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark, ListRow, Text } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { createStyles } from '../../theme';
import { LinkRow } from './rows';
import { SettingsSection } from './SettingsSection';

const MARK_SIZE = 52;
/** The name stays on one line at 360 dp. */
const NAME_MAX_FONT_SCALE = 1.25;

export function AboutSection() {
  const styles = useStyles();
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { appVersion } = useServices();

  return (
    <SettingsSection title={t('section.about')}>
      <View style={styles.identity}>
        <AppMark size={MARK_SIZE} />
        <View style={styles.names}>
          <Text variant="serifHeading" maxFontSizeMultiplier={NAME_MAX_FONT_SCALE}>
            {t('about.name')}
          </Text>
          <Text variant="footnote" color="textSecondary" selectable>
            {t('about.version', { appVersion })}
          </Text>
        </View>
      </View>
      <ListRow
        icon={GraduationCap}
        label={t('studyNotice.label')}
        description={t('studyNotice.description')}
      />
      <ListRow
        icon={ShieldCheck}
        label={t('privacy.label')}
        description={t('privacy.description')}
      />
      <LinkRow
        icon={BookOpen}
        label={t('sources.label')}
        description={t('sources.description')}
        onPress={() => navigation.navigate('Sources')}
      />
    </SettingsSection>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  names: { flex: 1 },
}));
