import type {PushChannel} from '../../src/service/ports';

type Handler = Parameters<PushChannel['subscribe']>[0];

export interface PushStandIn {
  port: PushChannel;
  emit: Handler;
}

/** Silent until `emit` is called. */
export const createPushStandIn = (): PushStandIn => {
  let subscriber: Handler | null = null;
  return {
    port: {
      subscribe: handler => (subscriber = handler),
      unsubscribe: () => (subscriber = null),
    },
    emit: notice => subscriber?.(notice),
  };
};
