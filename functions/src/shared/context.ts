import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Expression } from 'firebase-functions/params';
import type { GlobalOptions } from 'firebase-functions/v2';

import type { ObjectStore } from '../gateways/object-store.gateway';
import type { PushSender } from '../gateways/push.gateway';
import type { SmsGateway } from '../gateways/sms.gateway';
import type { TaskQueue } from '../gateways/task-queue.gateway';
import type { TurnGateway } from '../gateways/turn.gateway';

export interface Gateways {
  push: PushSender;
  objectStore: ObjectStore;
  sms: SmsGateway;
  taskQueue: TaskQueue;
  turn: TurnGateway;
}

/** Names a group of secrets. A function can read only the groups that it declares. */
export type SecretScope = keyof Gateways | 'codeHash';

type SecretBindings = NonNullable<GlobalOptions['secrets']>;

export interface BackendOptions {
  region: string | Expression<string>;
  gateways: Gateways;
  secrets: {
    getCodeHashKey: () => string;
    bindings: Partial<Record<SecretScope, SecretBindings>>;
  };
}

export interface BackendContext extends BackendOptions {
  firestore: Firestore;
  auth: Auth;
  getNowMs: () => number;
}

/** Cloud Functions by deployed name. */
export type FunctionGroup = Record<string, object>;

export interface DeployOptions {
  region: BackendOptions['region'];
  secrets: SecretBindings;
}

export function getDeployOptions(
  { region, secrets }: BackendContext,
  secretScopes: SecretScope[] = [],
): DeployOptions {
  return { region, secrets: secretScopes.flatMap((scope) => secrets.bindings[scope] ?? []) };
}
