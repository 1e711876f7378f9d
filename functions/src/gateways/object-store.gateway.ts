import { AwsV4Signer } from 'aws4fetch';

import { type Parameter, readParameter } from '../shared/parameters';
import { awaitUpstream, UpstreamError } from '../shared/upstream-error';

const REQUEST_TIMEOUT_MS = 8_000;
const REQUEST_URL_TTL_SECONDS = 60;

export interface ObjectMetadata {
  mime: string;
  sizeBytes: number;
}

export interface ObjectStore {
  /** The URL accepts only a PUT whose Content-Type and Content-Length equal `metadata`. */
  createUploadUrl: (key: string, metadata: ObjectMetadata, ttlSeconds: number) => Promise<string>;
  createDownloadUrl: (key: string, ttlSeconds: number) => Promise<string>;
  /** Resolves to null if the object does not exist. */
  getMetadata: (key: string) => Promise<ObjectMetadata | null>;
  /** Succeeds if the object does not exist. */
  remove: (key: string) => Promise<void>;
}

export interface UnsignedRequest {
  method: 'GET' | 'HEAD' | 'PUT' | 'DELETE';
  key: string;
  ttlSeconds: number;
  headers?: Record<string, string>;
}

/** Builds an ObjectStore on an HTTP server that authorizes each request by its signed URL. */
export function createSignedUrlObjectStore(
  signUrl: (request: UnsignedRequest) => Promise<string>,
): ObjectStore {
  async function sendRequest(method: 'HEAD' | 'DELETE', key: string): Promise<Response> {
    const url = await signUrl({ method, key, ttlSeconds: REQUEST_URL_TTL_SECONDS });
    const request = fetch(url, {
      method,
      // A compressed response would not report the object's own Content-Length.
      headers: { 'accept-encoding': 'identity' },
      redirect: 'error',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const response = await awaitUpstream(`${method} of object ${key}`, request);
    await response.body?.cancel();
    if (response.ok || response.status === 404) return response;
    throw new UpstreamError(`${method} of object ${key} failed with status ${response.status}`);
  }

  return {
    createUploadUrl(key, { mime, sizeBytes }, ttlSeconds) {
      const headers = { 'content-type': mime, 'content-length': String(sizeBytes) };
      return signUrl({ method: 'PUT', key, ttlSeconds, headers });
    },
    createDownloadUrl: (key, ttlSeconds) => signUrl({ method: 'GET', key, ttlSeconds }),
    async getMetadata(key) {
      const { ok, headers } = await sendRequest('HEAD', key);
      if (!ok) return null;
      return {
        mime: headers.get('content-type') ?? '',
        sizeBytes: Number(headers.get('content-length')),
      };
    },
    async remove(key) {
      await sendRequest('DELETE', key);
    },
  };
}

export interface S3Parameters {
  /** Path-style (https://host/bucket) or virtual-hosted (https://bucket.host). */
  bucketUrl: Parameter;
  region: Parameter;
  accessKeyId: Parameter;
  secretAccessKey: Parameter;
}

export function createS3ObjectStore(parameters: S3Parameters): ObjectStore {
  return createSignedUrlObjectStore(async ({ method, key, ttlSeconds, headers }) => {
    const signer = new AwsV4Signer({
      url: `${readBucketUrl(parameters.bucketUrl)}/${key}?X-Amz-Expires=${ttlSeconds}`,
      method,
      headers,
      service: 's3',
      region: readParameter(parameters.region),
      accessKeyId: readParameter(parameters.accessKeyId),
      secretAccessKey: readParameter(parameters.secretAccessKey),
      signQuery: true,
      // By default, the signature omits Content-Type and Content-Length.
      allHeaders: true,
    });
    return (await signer.sign()).url.toString();
  });
}

function readBucketUrl(parameter: Parameter): string {
  const bucketUrl = readParameter(parameter).replace(/\/+$/, '');
  if (!/^(https:\/\/|http:\/\/127\.0\.0\.1:\d+\/)/.test(bucketUrl)) {
    throw new Error(`Parameter ${parameter.name} must start with https:// unless it is loopback`);
  }
  return bucketUrl;
}
