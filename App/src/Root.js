import { useFonts } from 'expo-font';
import { Provider } from 'react-redux';
import { persistStore } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';
import { AppProviders } from './AppProviders';
import { StorageWarning } from './features/storage-warning';
import { AppNavigator } from './navigation/AppNavigator';
import { createStore } from './store/createStore';
import { startFeedbackSender } from './store/feedback/startFeedbackSender';
import { loadSavedViews } from './store/saved-views/savedViewThunks';
import { FONT_ASSETS } from './theme/fontAssets';

/** Returns the root component for an entry point's `services` and optional `linking` config. */
export function createRootComponent({ services, linking }) {
  const store = createStore(services);
  const persistor = persistStore(store, null, () => startFeedbackSender(store, services));
  store.dispatch(loadSavedViews());

  return function Root() {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    if (!areFontsLoaded && !fontError) return null;

    return (
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <AppProviders services={services}>
            <AppNavigator linking={linking} />
            <StorageWarning />
          </AppProviders>
        </PersistGate>
      </Provider>
    );
  };
}
