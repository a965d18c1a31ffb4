import type {ServiceBase} from '../base';

/** Follows whether the phone has a network. Until it is known, the answer is yes. */
export const watchConnection = ({
  ports,
  onStop,
}: ServiceBase): (() => boolean) => {
  let connected = true;
  onStop(ports.network.subscribe(now => (connected = now)));
  return () => connected;
};
