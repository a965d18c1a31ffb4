import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import type {Services} from '../../src/service/services';
import {createWorld} from './world';
import './fonts.css';

const world = createWorld();

const announce = (services: Services): void => {
  window.farestub = parent.farestub = {services, world};
  parent.dispatchEvent(new Event('farestub'));
};

createRoot(document.getElementById('app') as HTMLElement).render(
  <App ports={world.ports} onReady={announce} />,
);
