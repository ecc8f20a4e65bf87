import { BackupStoreError } from '../services/BackupStore';
import type { DriveClient, DriveRequest } from './DriveClient';
import type { DriveResponse } from './driveResponses';

/** Drive requires a multiple of 256 KiB for every chunk but the last. */
const CHUNK_BYTE_COUNT = 8 * 256 * 1024;
const STATUS_RESUME_INCOMPLETE = 308;
const MAX_STALLED_CHUNK_COUNT = 3;
const CONTENT_TYPE = 'application/octet-stream';

async function openSession(
  client: DriveClient,
  request: DriveRequest,
  byteCount: number,
): Promise<string> {
  const { headers } = await client.send({
    ...request,
    params: { ...request.params, uploadType: 'resumable' },
    headers: {
      'X-Upload-Content-Type': CONTENT_TYPE,
      'X-Upload-Content-Length': String(byteCount),
    },
  });
  if (typeof headers.location !== 'string') {
    throw new BackupStoreError(
      'unavailable',
      'openSession: the response has no Location header',
    );
  }
  return headers.location;
}

function createPutRequest(
  sessionUrl: string,
  data: string,
  contentRange: string,
): DriveRequest {
  return {
    method: 'PUT',
    url: sessionUrl,
    headers: { 'Content-Type': CONTENT_TYPE, 'Content-Range': contentRange },
    data,
    transferByteCount: data.length,
  };
}

/** After a server error, asks how much arrived instead of sending it again. */
function sendChunk(
  client: DriveClient,
  sessionUrl: string,
  content: string,
  offset: number,
): Promise<DriveResponse> {
  const chunk = content.slice(offset, offset + CHUNK_BYTE_COUNT);
  const range = `${offset}-${offset + chunk.length - 1}`;
  return client.send(
    createPutRequest(sessionUrl, chunk, `bytes ${range}/${content.length}`),
    createPutRequest(sessionUrl, '', `bytes */${content.length}`),
  );
}

/** Reads `Range: bytes=0-N`, which is absent until the first byte is stored. */
function getStoredByteCount({ headers }: DriveResponse): number {
  const lastIndex = /-(\d+)$/.exec(String(headers.range))?.[1];
  return lastIndex === undefined ? 0 : Number(lastIndex) + 1;
}

/**
 * Uploads the ASCII `content` in a session that `request` opens, and returns
 * the final response, whose body is the file's metadata.
 */
export async function uploadResumable(
  client: DriveClient,
  request: DriveRequest,
  content: string,
): Promise<DriveResponse> {
  const sessionUrl = await openSession(client, request, content.length);
  let offset = 0;
  let stalledChunkCount = 0;
  while (stalledChunkCount < MAX_STALLED_CHUNK_COUNT) {
    const response = await sendChunk(client, sessionUrl, content, offset);
    if (response.status !== STATUS_RESUME_INCOMPLETE) {
      return response;
    }
    const storedByteCount = getStoredByteCount(response);
    if (storedByteCount <= offset) {
      stalledChunkCount += 1;
    }
    offset = storedByteCount;
  }
  throw new BackupStoreError(
    'unavailable',
    `uploadResumable: stalled at offset ${offset} of ${content.length}`,
  );
}
