import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { Root } from './src/navigation/Root';
import { createStore } from './src/redux/store';
import { deliverAlerts } from './src/screens/notifications/delivery';
import { ServicesContext, type Services } from './src/services';

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, persistor }] = useState(() => {
    const made = createStore(services);
    deliverAlerts(made.store, services);
    return made;
  });
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PersistGate persistor={persistor}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <Root />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PersistGate>
      </Provider>
    </ServicesContext>
  );
}
