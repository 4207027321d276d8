import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { FeedbackScreen } from '../features/feedback';
import { SavedViewsScreen } from '../features/saved-views';
import { SettingsScreen } from '../features/settings';
import { SourcesScreen } from '../features/sources';
import { TimingScreen } from '../features/timing';
import { useInitialCamera, ViewerScreen } from '../features/viewer';
import { YunqiScreen } from '../features/yunqi';
import { useHasRail, useTheme } from '../theme';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const renderScreenLayout = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;
const renderTabBar = (props) => <TabBar {...props} />;

function TabNavigator() {
  const tabBarPosition = useHasRail() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="Atlas" component={ViewerScreen} />
      <Tabs.Screen name="Yunqi" component={YunqiScreen} />
      <Tabs.Screen name="Timing" component={TimingScreen} />
      <Tabs.Screen name="Saved" component={SavedViewsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function AppNavigator({ linking }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  useInitialCamera();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
