import {
  DeleteObjectCommand,
  GetObjectCommand,
  ListObjectsV2Command,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { storageFailure } from './disk';
import { isFileKey, type FileStore } from './file-store';

export function s3Client(settings: Settings): S3Client {
  const { S3_ACCESS_KEY = '', S3_SECRET_KEY = '' } = settings;
  // Its notice about future releases on Node 20 is not for operators: the version is pinned.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  return new S3Client({
    // With these four given, the SDK never asks a metadata service for them.
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Self-hosted stores often lack Amazon's newer checksums. The signature covers the body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A store that has just started can stall an early write for almost 20 s.
    requestHandler: { connectionTimeout: 3000, socketTimeout: 20_000 },
  });
}

const reasonOf = (error: NodeJS.ErrnoException): string =>
  error.message || (error.code ?? error.name);

function failed(error: Error): never {
  throw storageFailure(`The file store failed: ${reasonOf(error)}`);
}

/** Files go under `prefix`, so the bucket may hold other things too. */
export async function openS3Store(
  settings: Settings,
  prefix: string,
): Promise<FileStore> {
  const client = s3Client(settings);
  const Bucket = settings.S3_BUCKET;
  const everything = { Bucket, Prefix: prefix };
  await client
    .send(new ListObjectsV2Command({ ...everything, MaxKeys: 1 }))
    .catch((error: Error) => {
      throw new OperatorError(
        `Cannot use S3_BUCKET ${Bucket} at S3_ENDPOINT with S3_ACCESS_KEY and S3_SECRET_KEY: ${reasonOf(error)}`,
      );
    });

  return {
    place: `the bucket ${Bucket}`,
    async put(key, Body) {
      await client
        .send(new PutObjectCommand({ Bucket, Key: prefix + key, Body }))
        .catch(failed);
    },
    get: (key) =>
      client
        .send(new GetObjectCommand({ Bucket, Key: prefix + key }))
        .then(async ({ Body }) =>
          Buffer.from((await Body?.transformToByteArray()) ?? []),
        )
        .catch((error: Error) =>
          error instanceof NoSuchKey ? null : failed(error),
        ),
    async remove(key) {
      await client
        .send(new DeleteObjectCommand({ Bucket, Key: prefix + key }))
        .catch(failed);
    },
    async *list() {
      for await (const page of paginateListObjectsV2(
        { client },
        { ...everything },
      ))
        yield* (page.Contents ?? [])
          .map(({ Key = '' }) => Key.slice(prefix.length))
          .filter(isFileKey);
    },
  };
}
