import { z } from 'zod';

import { emptyObjectSchema } from './schemas';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const IMAGE_MIME = 'image/jpeg';
export const MAX_IMAGE_EDGE = 1600;
export const MAX_THUMBNAIL_EDGE = 480;
const MAX_THUMBNAIL_SIZE_BYTES = 512 * KILOBYTE;
export const MAX_PATHS_PER_REQUEST = 50;
export const MIN_VOICE_DURATION_SEC = 0.5;
export const MAX_VOICE_DURATION_SEC = 600;
/** A store checks the expiry when a request starts, so a slow transfer may take longer. */
export const UPLOAD_URL_TTL_SECONDS = 600;

export const mediaKindSchema = z.enum(['image', 'video', 'document', 'voice']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

interface MediaKindRules {
  maxSizeBytes: number;
  mimePrefix: string;
  /** Replaces a type that a picker omits, or that does not start with `mimePrefix`. */
  defaultMime: string;
}

export const MEDIA_KINDS: Record<MediaKind, MediaKindRules> = {
  image: { maxSizeBytes: 16 * MEGABYTE, mimePrefix: IMAGE_MIME, defaultMime: IMAGE_MIME },
  video: { maxSizeBytes: 100 * MEGABYTE, mimePrefix: 'video/', defaultMime: 'video/mp4' },
  document: {
    maxSizeBytes: 100 * MEGABYTE,
    mimePrefix: '',
    defaultMime: 'application/octet-stream',
  },
  voice: { maxSizeBytes: 16 * MEGABYTE, mimePrefix: 'audio/', defaultMime: 'audio/mp4' },
};

const MIME_PATTERN = /^[a-z0-9-]{1,20}\/[a-z0-9._+-]{1,100}$/;

function isAllowedMime(kind: MediaKind, mime: string): boolean {
  return MIME_PATTERN.test(mime) && mime.startsWith(MEDIA_KINDS[kind].mimePrefix);
}

export function normalizeMime(kind: MediaKind, reportedMime: string | null): string {
  const mime = (reportedMime ?? '').replace(/;.*/, '').trim().toLowerCase();
  return isAllowedMime(kind, mime) ? mime : MEDIA_KINDS[kind].defaultMime;
}

export function isAllowedSize(kind: MediaKind, sizeBytes: number): boolean {
  return sizeBytes > 0 && sizeBytes <= MEDIA_KINDS[kind].maxSizeBytes;
}

export const mediaPurposeSchema = z.enum(['message', 'profile-photo', 'provider-photo']);
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;
export type PhotoPurpose = Exclude<MediaPurpose, 'message'>;

export const MEDIA_VARIANTS = ['thumbnail', 'original'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

/** Identifies one file of an upload. */
export interface MediaReference {
  objectPath: string;
  variant: MediaVariant;
}

const attachmentIdSchema = z.string().regex(/^[0-9a-f-]{36}$/);

/** "{purpose}/{ownerId}/{attachmentId}". It contains no text that a user chose. */
export const objectPathSchema = z
  .string()
  .regex(/^[a-z-]{1,20}\/[A-Za-z0-9-]{1,64}\/[0-9a-f-]{36}$/);

export function getObjectPath(
  purpose: MediaPurpose,
  ownerId: string,
  attachmentId: string,
): string {
  return `${purpose}/${ownerId}/${attachmentId}`;
}

export function getAttachmentId(objectPath: string): string {
  return objectPath.slice(objectPath.lastIndexOf('/') + 1);
}

const uploadRequestSchema = z
  .strictObject({
    /** A UUID from the client. The attachment of a message has the id of the message. */
    attachmentId: attachmentIdSchema,
    purpose: mediaPurposeSchema,
    conversationId: z
      .string()
      // Firestore reserves ids of the form "__name__".
      .regex(/^(?!_)[\w-]{1,200}$/)
      .nullable(),
    kind: mediaKindSchema,
    mime: z.string(),
    sizeBytes: z.number().int(),
    thumbnailSizeBytes: z.number().int().min(1).max(MAX_THUMBNAIL_SIZE_BYTES).nullable(),
  })
  .refine(({ kind, mime }) => isAllowedMime(kind, mime), 'mime is not allowed for kind')
  .refine(({ kind, sizeBytes }) => isAllowedSize(kind, sizeBytes), 'sizeBytes is out of range')
  .refine(
    ({ purpose, conversationId }) => (purpose === 'message') === (conversationId !== null),
    'conversationId must be set if and only if purpose is "message"',
  )
  .refine(
    ({ purpose, kind, thumbnailSizeBytes }) =>
      purpose === 'message' || (kind === 'image' && thumbnailSizeBytes !== null),
    'A photo must have kind "image" and thumbnailSizeBytes',
  );
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

const signedUrlsSchema = z.partialRecord(z.enum(MEDIA_VARIANTS), z.string());
export type SignedUrls = z.infer<typeof signedUrlsSchema>;

const objectRequestSchema = z.strictObject({ objectPath: objectPathSchema });

export const mediaCallables = {
  /** `uploadUrls` is empty if the upload is already complete. */
  createUpload: { input: uploadRequestSchema, output: z.object({ uploadUrls: signedUrlsSchema }) },
  completeUpload: { input: objectRequestSchema, output: emptyObjectSchema },
  removeUpload: { input: objectRequestSchema, output: emptyObjectSchema },
  /** `urlsByPath` omits each object that is missing or that the caller may not download. */
  getDownloadUrls: {
    input: z.strictObject({
      objectPaths: z.array(objectPathSchema).min(1).max(MAX_PATHS_PER_REQUEST),
    }),
    output: z.object({ urlsByPath: z.record(z.string(), signedUrlsSchema) }),
  },
};
