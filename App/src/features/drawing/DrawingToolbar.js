import Eraser from 'lucide-react-native/icons/eraser';
import LineSquiggle from 'lucide-react-native/icons/line-squiggle';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button, EntranceView, FloatingBar, IconButton, Text } from '../../components';
import {
  drawModeToggled,
  editRedone,
  editUndone,
  eraserToggled,
  strokesCleared,
} from '../../store/drawingSlice';
import { createStyles, SPACING } from '../../theme';
import { PenColors, PenWidth } from './PenControls';

/** The pen, eraser and history controls: one row, or two where one does not fit. */
export function DrawingToolbar({ onSave }) {
  const styles = useStyles();
  const { t } = useTranslation('drawing');
  const dispatch = useDispatch();
  const { isErasing, strokes, undoStack, redoStack } = useSelector((state) => state.drawing);
  const [isWidthVisible, setIsWidthVisible] = useState(false);

  return (
    <EntranceView offsetY={SPACING.lg} style={styles.container}>
      <FloatingBar isVertical role="toolbar" aria-label={t('tools')} style={styles.bar}>
        {strokes.length === 0 && undoStack.length === 0 && (
          <Text variant="footnote" color="textSecondary" style={styles.instruction}>
            {t('instruction')}
          </Text>
        )}
        {isWidthVisible && <PenWidth />}
        <View style={styles.rows}>
          <View style={styles.row}>
            <PenColors />
            <IconButton
              icon={LineSquiggle}
              label={t('width.toggle')}
              isSelected={isWidthVisible}
              onPress={() => setIsWidthVisible(!isWidthVisible)}
            />
          </View>
          <View style={styles.row}>
            <IconButton
              icon={Eraser}
              label={t('eraser')}
              isSelected={isErasing}
              onPress={() => dispatch(eraserToggled())}
            />
            <IconButton
              icon={Undo2}
              label={t('undo')}
              isDisabled={undoStack.length === 0}
              onPress={() => dispatch(editUndone())}
            />
            <IconButton
              icon={Redo2}
              label={t('redo')}
              isDisabled={redoStack.length === 0}
              onPress={() => dispatch(editRedone())}
            />
            <IconButton
              icon={Trash}
              label={t('clear')}
              isDisabled={strokes.length === 0}
              onPress={() => dispatch(strokesCleared())}
            />
            <View style={styles.actions}>
              <Button
                variant="text"
                label={t('common:done')}
                onPress={() => dispatch(drawModeToggled())}
              />
              <Button
                variant="primary"
                label={t('common:save')}
                isDisabled={strokes.length === 0}
                onPress={onSave}
              />
            </View>
          </View>
        </View>
      </FloatingBar>
    </EntranceView>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  container: { alignSelf: 'center', maxWidth: '100%' },
  bar: { alignItems: 'stretch', padding: spacing.xs, borderRadius: radii.lg },
  instruction: { padding: spacing.xs, textAlign: 'center' },
  rows: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xs },
  row: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
}));
