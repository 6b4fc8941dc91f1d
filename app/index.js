import { AppRegistry } from 'react-native';
import { createServices } from './adapters';
import { App } from './App';
import { name } from './app.json';

// Made as this file loads, since the alerts' service and tap handlers also run with no screen.
const services = createServices();

function Sitehand() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Sitehand);
