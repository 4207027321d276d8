import { NavigationContext } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Provider } from 'react-redux';
import { AppProviders } from '../src/AppProviders';
import { createStore } from '../src/store/createStore';
import { createFakeServices } from './createFakeServices';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1366, height: 1024 };

function createFakeNavigation() {
  return {
    navigate: jest.fn(),
    goBack: jest.fn(),
    setParams: jest.fn(),
    isFocused: () => true,
    addListener: () => () => {},
  };
}

/** Returns a store whose slices are their defaults merged with those of `state`. */
function createTestStore(services, state = {}) {
  const defaultState = createStore(services).getState();
  const sliceEntries = Object.entries(state).map(([name, fields]) => [
    name,
    { ...defaultState[name], ...fields },
  ]);
  return createStore(services, Object.fromEntries(sliceEntries));
}

/**
 * Renders `element` as the app would. `state` holds partial slices, `services` replaces fakes by
 * name, and `window` is the window size. The returned `navigation` is what `useNavigation` gives.
 */
export function renderWithProviders(
  element,
  { state = {}, services: serviceOverrides, language = 'en', window = PHONE_WINDOW } = {},
) {
  const dimensions = { ...window, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });

  const services = createFakeServices(serviceOverrides);
  const settings = { interfaceLanguage: language, ...state.settings };
  const store = createTestStore(services, { ...state, settings });
  const navigation = createFakeNavigation();

  function Wrapper({ children }) {
    return (
      <Provider store={store}>
        <AppProviders services={services}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </AppProviders>
      </Provider>
    );
  }

  return { ...render(element, { wrapper: Wrapper }), store, services, navigation };
}
