import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Dialog, Divider, EmptyState, ListRow, Text, TextField } from '../../components';
import { formatLongitude, formatUtcOffset } from '../../domain/calendar';
import { searchCities } from '../../domain/timing';
import { createStyles } from '../../theme';
import { useTermNames } from './useTermNames';

const DIALOG_HEIGHT = 620;

export function CityDialog({ isVisible, onSelect, onClose }) {
  const styles = useStyles();
  const { t, i18n } = useTranslation('timing');
  const { getCityName } = useTermNames();
  const [query, setQuery] = useState('');

  function renderCity({ item: city }) {
    const longitudeText = formatLongitude(city.longitude, i18n.language);
    return (
      <ListRow
        label={getCityName(city)}
        trailing={
          <Text variant="footnote" color="textSecondary" style={styles.coordinates}>
            {longitudeText} · {formatUtcOffset(city.utcOffsetMinutes)}
          </Text>
        }
        onPress={() => onSelect(city)}
      />
    );
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={t('location.chooseCity')}
      isScrollable={false}
      onClose={onClose}
      onHidden={() => setQuery('')}
      style={styles.dialog}
    >
      <TextField
        label={t('city.search')}
        isLabelHidden
        placeholder={t('city.search')}
        icon={Search}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlatList
        data={searchCities(query)}
        keyExtractor={(city) => city.nameEn}
        renderItem={renderCity}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('city.emptyTitle')}
            message={t('city.emptyMessage')}
          />
        }
        contentContainerStyle={styles.list}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  dialog: { height: DIALOG_HEIGHT },
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.sm },
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  coordinates: { maxWidth: '55%', textAlign: 'right' },
}));
