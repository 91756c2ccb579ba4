import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { S3, S3ServiceException, type S3ClientConfig } from '@aws-sdk/client-s3';
import { S3Store, type MetadataValue } from '@tus/s3-store';
import type { Upload } from '@tus/server';
import type { MediaSettings } from '../../../core/settings';
import { MediaStore, type ByteRange } from './media-store';

type BucketSettings = Extract<MediaSettings, { kind: 's3' }>;

function ignoreMissing(error: unknown): void {
  if (!(error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404)) throw error;
}

/**
 * tus sends an upload's parts side by side and takes their sum for the offset, so a server killed
 * with part 3 stored and part 2 in flight would resume in the wrong place. This sends them in turn.
 */
class OrderedUploads extends S3Store {
  private readonly lastPart = new Map<string, Promise<string>>();

  /** Some stores list no parts for a finished upload, where tus expects them to refuse. */
  override async getUpload(id: string): Promise<Upload> {
    const upload = await super.getUpload(id);
    if (await this.isJoined(id)) upload.offset = upload.size!;
    return upload;
  }

  override async write(source: Readable, id: string, offset: number): Promise<number> {
    // An empty last request must not join an empty list of parts over the finished file.
    if (offset === (await this.getMetadata(id)).file.size) {
      await finished(source.resume());
      return offset;
    }
    return super.write(source, id, offset).finally(() => this.lastPart.delete(id));
  }

  /** Joins the parts, for a server that stopped between storing the last one and joining them. */
  async finish(id: string): Promise<void> {
    if (!(await this.isJoined(id))) {
      await this.finishMultipartUpload(await this.getMetadata(id), await this.retrieveParts(id));
    }
    await this.clearCache(id);
  }

  async abandon(id: string): Promise<void> {
    await this.remove(id).catch((error: { status_code?: number }) => {
      if (error.status_code !== 404) throw error;
    });
    await this.clearCache(id);
    // `remove` leaves a finished upload where it is.
    for (const Key of [id, this.partKey(id, true), this.infoKey(id)]) {
      await this.client.deleteObject({ Bucket: this.bucket, Key });
    }
  }

  protected override uploadPart(
    metadata: MetadataValue,
    body: Readable | Buffer,
    partNumber: number,
  ): Promise<string> {
    return this.inTurn(metadata.file.id, () => super.uploadPart(metadata, body, partNumber));
  }

  protected override uploadIncompletePart(id: string, body: Readable): Promise<string> {
    return this.inTurn(id, () => super.uploadIncompletePart(id, body));
  }

  private async isJoined(Key: string): Promise<boolean> {
    return Boolean(await this.client.headObject({ Bucket: this.bucket, Key }).catch(ignoreMissing));
  }

  private inTurn(id: string, send: () => Promise<string>): Promise<string> {
    const sent = this.lastPart.get(id)?.then(send) ?? send();
    this.lastPart.set(id, sent);
    return sent;
  }
}

/** Any S3-compatible store. */
export class BucketStore extends MediaStore {
  readonly uploads: OrderedUploads;
  private readonly client: S3;
  private readonly bucket: string;

  constructor({ endpoint, region, bucket, accessKeyId, secretAccessKey }: BucketSettings) {
    super();
    const config = {
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      // Many S3-compatible stores refuse the trailing checksums that the SDK adds by default.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: {
        connectionTimeout: 5_000,
        socketTimeout: 60_000,
        httpAgent: { maxSockets: Infinity },
        httpsAgent: { maxSockets: Infinity },
      },
    } satisfies S3ClientConfig;
    this.bucket = bucket;
    this.client = new S3(config);
    this.uploads = new OrderedUploads({ s3ClientConfig: { ...config, bucket } });
  }

  async put(key: string, bytes: Uint8Array): Promise<void> {
    await this.client.putObject({ Bucket: this.bucket, Key: key, Body: bytes });
  }

  seal(key: string): Promise<void> {
    return this.uploads.finish(key);
  }

  async read(key: string, range?: ByteRange): Promise<Readable> {
    const Range = range && `bytes=${range.start}-${range.end - 1}`;
    const { Body } = await this.client.getObject({ Bucket: this.bucket, Key: key, Range });
    return Body as Readable;
  }

  remove(key: string): Promise<void> {
    return this.uploads.abandon(key);
  }
}
