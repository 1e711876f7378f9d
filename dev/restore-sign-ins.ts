import type { Auth } from 'firebase-admin/auth';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './endpoints';

const UPDATE_ACCOUNT_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`;

/**
 * The Auth emulator sets `validSince` to the time of its import, which revokes the ID tokens of
 * signed-in apps. The Admin SDK cannot move that value back, so this uses the REST API.
 */
export async function restoreSignIns(auth: Auth): Promise<void> {
  for (const { uid } of (await auth.listUsers()).users) {
    const response = await fetch(UPDATE_ACCOUNT_URL, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '1' }),
    });
    if (!response.ok) throw new Error(`accounts:update responded with status ${response.status}`);
  }
}
