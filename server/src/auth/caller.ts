import type {Endpoint} from '@farestub/core/api/endpoint';

interface Bearer {
  tokenHash: string;
  operatorId: string;
  /** The operator's latest. */
  configVersion: number;
}

interface OnDevice extends Bearer {
  deviceKey: number;
  deviceId: string;
}

export interface Callers {
  staff: OnDevice & {kind: 'staff'; staffId: string};
  device: OnDevice & {kind: 'device'};
  admin: Bearer & {kind: 'admin'; adminId: string};
  apiKey: Bearer & {kind: 'apiKey'; apiKeyId: string};
}

export type AnyCaller = Callers[keyof Callers];
export type PhoneCaller = Callers['staff' | 'device'];

export type CallerOf<Definition extends Endpoint> =
  Definition['access'] extends readonly (infer Kind extends keyof Callers)[]
    ? Callers[Kind]
    : null;
