import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Dialog,
  Divider,
  ListRow,
  SectionHeader,
  Text,
  TextField,
  useToast,
} from '../../components';
import { saveView } from '../../store/saved-views/savedViewThunks';
import { selectSavedViews } from '../../store/savedViewsSlice';
import { createStyles } from '../../theme';
import { Thumbnail } from './Thumbnail';
import { useTitleForm } from './useTitleForm';
import { useViewDate } from './useViewDate';
import { useViewOpener } from './useViewOpener';

const THUMBNAIL_SIZE = 56;

function NewPresetForm({ onSaved }) {
  const styles = useStyles();
  const { t } = useTranslation('savedViews');
  const dispatch = useDispatch();
  const showToast = useToast();
  const { fieldProps, submit, isSubmitting } = useTitleForm({
    async onSubmit(title) {
      await dispatch(saveView({ title, kind: 'preset' }));
      showToast(t('saved', { title }));
      onSaved();
    },
  });

  return (
    <View style={styles.form}>
      <TextField hint={t('presets.hint')} {...fieldProps} />
      <Button
        variant="primary"
        label={t('presets.save')}
        isBusy={isSubmitting}
        onPress={() => submit()}
      />
      <Divider />
      <SectionHeader title={t('presets.apply')} />
    </View>
  );
}

/** Saves the layers and camera as a preset, or applies a saved one. */
export function PresetsDialog({ isVisible, onClose }) {
  const styles = useStyles();
  const { t } = useTranslation('savedViews');
  const formatViewDate = useViewDate();
  const presets = useSelector(selectSavedViews).filter((view) => view.kind === 'preset');
  const { requestOpen, confirmDialog } = useViewOpener(onClose);

  return (
    <Dialog isVisible={isVisible} title={t('filter.preset')} isScrollable={false} onClose={onClose}>
      <FlatList
        data={presets}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={<NewPresetForm onSaved={onClose} />}
        ListEmptyComponent={<Text color="textSecondary">{t('presets.empty')}</Text>}
        renderItem={({ item: view }) => (
          <ListRow
            label={view.title}
            description={formatViewDate(view)}
            leading={<Thumbnail thumbnailPath={view.thumbnailPath} style={styles.thumbnail} />}
            onPress={() => requestOpen(view)}
          />
        )}
      />
      {confirmDialog}
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  list: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  form: { gap: spacing.md, paddingBottom: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, borderRadius: radii.sm },
}));
