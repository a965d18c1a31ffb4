import Config from 'react-native-config';
import type {HttpPort} from '../service/ports';

export const createHttp = (): HttpPort => ({
  fetch,
  defaultApiUrl: Config.API_URL ?? '',
  schemes: ['https'],
});
