import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createNativePorts} from './src/native';

const ports = createNativePorts();

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
