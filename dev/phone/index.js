// A debug build's entry: the real adapters, and an API on plain HTTP allowed.
import {AppRegistry} from 'react-native';
import {App} from '../../App';
import {name} from '../../app.json';
import {createNativePorts} from '../../src/native';

const native = createNativePorts();
const ports = {...native, http: {...native.http, schemes: ['https', 'http']}};

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
