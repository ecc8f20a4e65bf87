import { createHash } from 'node:crypto';

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

export function calculateMd5(text) {
  return createHash('md5').update(text).digest('hex');
}

export function createErrorResponse(status, reason = 'unknown') {
  return { status, body: { error: { code: status, errors: [{ reason }] } } };
}

/** Drive returns only the requested fields, and a size as a string. */
function selectFields(file, fields = 'id,name') {
  const resource = {
    ...file,
    size: String(file.content.length),
    md5Checksum: calculateMd5(file.content),
  };
  return Object.fromEntries(fields.split(',').map(key => [key, resource[key]]));
}

function matchesQuery(file, query) {
  const [, key, value] =
    /appProperties has { key='(\w+)' and value='(\w+)' }/.exec(query);
  return (
    file.appProperties[key] === value &&
    !(file.trashed && query.includes('trashed=false'))
  );
}

/** The behavior of the Drive v3 endpoints that the app calls, in memory. */
export class FakeDrive {
  files = [];
  /** The number of files on each page. Later pages hold all the rest. */
  pageSizes = [];
  /** The most bytes that are stored from one chunk of an upload. */
  maxStoredChunkLength = Infinity;
  private sessions = [];
  private tickCount = 0;

  addFile(properties) {
    const time = this.getNextTime();
    const file = {
      id: `file-${this.files.length + 1}`,
      name: 'Backup',
      content: '',
      parents: [],
      appProperties: {},
      trashed: false,
      createdTime: time,
      modifiedTime: time,
      ...properties,
    };
    this.files.push(file);
    return file;
  }

  addBackup(properties = {}) {
    return this.addFile({
      appProperties: { kinworth: 'backup' },
      ...properties,
    });
  }

  addFolder(properties = {}) {
    return this.addFile({
      mimeType: FOLDER_MIME_TYPE,
      appProperties: { kinworth: 'folder' },
      ...properties,
    });
  }

  getFile(fileId) {
    return this.files.find(file => file.id === fileId);
  }

  respond(request) {
    const [, basePath, id] = /^(.*?\/(?:files|sessions))(?:\/(.+))?$/.exec(
      request.path,
    );
    const route = `${request.method} ${basePath}${id ? '/:id' : ''}`;
    switch (route) {
      case 'GET /drive/v3/files':
        return this.listFiles(request.query);
      case 'GET /drive/v3/files/:id':
        return this.readFile(id, request.query);
      case 'POST /drive/v3/files':
        return {
          status: 200,
          body: selectFields(
            this.addFile(JSON.parse(request.body)),
            request.query.fields,
          ),
        };
      case 'POST /upload/drive/v3/files':
      case 'PATCH /upload/drive/v3/files/:id':
        return this.openSession(id, request);
      case 'PUT /sessions/:id':
        return this.receiveChunk(this.sessions[Number(id)], request);
      default:
        return createErrorResponse(400, 'badRequest');
    }
  }

  private getNextTime() {
    this.tickCount += 1;
    return new Date(Date.UTC(2027, 0, 11, 0, this.tickCount)).toISOString();
  }

  private listFiles({ q, fields, orderBy, pageToken = '0' }) {
    const [sortKey, direction] = orderBy.split(' ');
    const matches = this.files
      .filter(file => matchesQuery(file, q))
      .sort((a, b) => a[sortKey].localeCompare(b[sortKey]));
    if (direction === 'desc') {
      matches.reverse();
    }
    const pageIndex = Number(pageToken);
    const start = this.pageSizes
      .slice(0, pageIndex)
      .reduce((sum, size) => sum + size, 0);
    const end = start + (this.pageSizes[pageIndex] ?? Infinity);
    const hasToken = end < matches.length && fields.includes('nextPageToken');
    const [, fileFields] = /files\((.*)\)/.exec(fields);
    return {
      status: 200,
      body: {
        nextPageToken: hasToken ? String(pageIndex + 1) : undefined,
        files: matches
          .slice(start, end)
          .map(file => selectFields(file, fileFields)),
      },
    };
  }

  private readFile(fileId, { alt, fields }) {
    const file = this.getFile(fileId);
    if (!file) {
      return createErrorResponse(404, 'notFound');
    }
    return {
      status: 200,
      body: alt === 'media' ? file.content : selectFields(file, fields),
    };
  }

  private openSession(fileId, { query, body, headers }) {
    const metadata = JSON.parse(body);
    if (query.uploadType !== 'resumable' || (fileId && metadata.parents)) {
      return createErrorResponse(400, 'badRequest');
    }
    if (fileId && !this.getFile(fileId)) {
      return createErrorResponse(404, 'notFound');
    }
    const index = this.sessions.length;
    this.sessions.push({ fileId, metadata, fields: query.fields, content: '' });
    return {
      status: 200,
      headers: { Location: `http://${headers.host}/sessions/${index}` },
    };
  }

  private receiveChunk(session, { headers, body }) {
    const [, start, end, total] = /^bytes (?:\*|(\d+)-(\d+))\/(\d+)$/
      .exec(headers['content-range'])
      .map(Number);
    const isStatusQuery = Number.isNaN(start);
    const isValidChunk =
      start === session.content.length &&
      end - start + 1 === body.length &&
      (end + 1 === total || body.length % (256 * 1024) === 0);
    if (!isStatusQuery && !isValidChunk) {
      return createErrorResponse(400, 'badContent');
    }
    session.content += body.slice(0, this.maxStoredChunkLength);
    const storedLength = session.content.length;
    if (storedLength < total) {
      return {
        status: 308,
        headers:
          storedLength > 0 ? { Range: `bytes=0-${storedLength - 1}` } : {},
      };
    }
    return this.completeSession(session);
  }

  private completeSession(session) {
    const file = this.getFile(session.fileId) ?? this.addFile({});
    const status = session.fileId ? 200 : 201;
    session.fileId = file.id;
    Object.assign(file, session.metadata, {
      content: session.content,
      modifiedTime: this.getNextTime(),
    });
    return { status, body: selectFields(file, session.fields) };
  }
}
