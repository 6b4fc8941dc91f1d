import { AppRegistry } from 'react-native';
import { createServices } from './adapters';
import { App } from './App';
import { name } from './app.json';

const services = createServices();

function Sitehand() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Sitehand);
