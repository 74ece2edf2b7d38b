import { AppRegistry, DevSettings } from 'react-native';
import { name as appName } from '../../mobile/app.json';
import { App } from '../../mobile/src/App';
import { createNativeServices } from '../../mobile/src/services/native/createNativeServices';
import { createDevServices } from './createDevServices';

const { services, menuItems } = createDevServices(createNativeServices());

for (const [title, onSelect] of Object.entries(menuItems)) {
  DevSettings.addMenuItem(title, onSelect);
}

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
