import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Clock from 'lucide-react-native/icons/clock';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Orbit from 'lucide-react-native/icons/orbit';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { FloatingBar, IconButton, Menu } from '../../components';
import { settingsChanged } from '../../store/settingsSlice';
import { namesToggled } from '../../store/viewerSlice';

/** Shows the first `buttonCount` tools as buttons, and the others in an overflow menu. */
export function Toolbar({
  buttonCount,
  isVertical,
  onPressSeeThrough,
  onPressDraw,
  onOpenPresets,
}) {
  const { t } = useTranslation('viewer');
  const dispatch = useDispatch();
  const { navigate } = useNavigation();
  const isSeeThrough = useSelector((state) => state.seeThrough.isEnabled);
  const isDrawing = useSelector((state) => state.drawing.isActive);
  const areHintsEnabled = useSelector((state) => state.settings.areHintsEnabled);
  const areNamesHidden = useSelector((state) => state.viewer.areNamesHidden);

  const tools = [
    { name: 'seeThrough', icon: ScanEye, isChecked: isSeeThrough, onPress: onPressSeeThrough },
    { name: 'draw', icon: PenLine, isChecked: isDrawing, onPress: onPressDraw },
    { name: 'presets', icon: BookmarkPlus, onPress: onOpenPresets },
    {
      name: 'hints',
      icon: Crosshair,
      isChecked: areHintsEnabled,
      onPress: () => dispatch(settingsChanged({ areHintsEnabled: !areHintsEnabled })),
    },
    {
      name: 'hideNames',
      icon: EyeOff,
      isChecked: areNamesHidden,
      onPress: () => dispatch(namesToggled()),
    },
    { name: 'yunqi', icon: Orbit, onPress: () => navigate('Yunqi') },
    { name: 'timing', icon: Clock, onPress: () => navigate('Timing') },
    { name: 'settings', icon: Settings2, onPress: () => navigate('Settings') },
  ].map((tool) => ({ ...tool, label: t(`toolbar.${tool.name}`) }));

  return (
    <FloatingBar isVertical={isVertical}>
      {tools.slice(0, buttonCount).map(({ name, icon, label, isChecked, onPress }) => (
        <IconButton key={name} icon={icon} label={label} isSelected={isChecked} onPress={onPress} />
      ))}
      <Menu
        items={tools.slice(buttonCount)}
        renderTrigger={(openMenu) => (
          <IconButton icon={Ellipsis} label={t('toolbar.more')} onPress={openMenu} />
        )}
      />
    </FloatingBar>
  );
}
