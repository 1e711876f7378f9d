import { type Parameter, readParameter } from '../shared/parameters';

const WEBHOOK_TIMEOUT_MS = 8_000;

export interface WebhookParameters {
  url: Parameter;
  secret: Parameter;
}

/** Posts `payload` as JSON with a bearer secret. Any status other than 2xx is an error. */
export async function postWebhook(
  parameters: WebhookParameters,
  payload: object,
): Promise<Response> {
  const url = readParameter(parameters.url);
  if (!url.startsWith('https://')) {
    throw new Error(`Parameter ${parameters.url.name} must start with https://`);
  }
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${readParameter(parameters.secret)}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(payload),
    redirect: 'error',
    signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`${parameters.url.name} responded with status ${response.status}`);
  }
  return response;
}
