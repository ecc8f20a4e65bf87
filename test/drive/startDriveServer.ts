import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { GoogleDriveBackupStore } from '../../src/drive/GoogleDriveBackupStore';
import { addTeardown } from '../support/teardown';
import { calculateMd5, createErrorResponse, FakeDrive } from './FakeDrive';

/** An interceptor returns this to leave a request unanswered. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

/** Issues `token-1`, and the next number after each invalidation. */
function createAuthorizer() {
  let tokenNumber = 1;
  return {
    requestConsent: jest.fn(async () => 'connected'),
    getAccessToken: jest.fn(async () => `token-${tokenNumber}`),
    invalidateAccessToken: jest.fn(async () => {
      tokenNumber += 1;
    }),
    signOut: jest.fn(async () => {}),
  };
}

async function readRequest(message) {
  const url = new URL(message.url, 'http://127.0.0.1');
  return {
    method: message.method,
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: message.headers,
    body: await text(message),
  };
}

function writeResponse(message, { status, headers = {}, body = '' }) {
  message.writeHead(status, headers);
  message.end(typeof body === 'string' ? body : JSON.stringify(body));
}

/** Serves a FakeDrive on loopback, and returns a store that knows no other. */
export async function startDriveServer(storeOptions = {}) {
  const drive = new FakeDrive();
  const server = {
    requests: [],
    validTokens: ['token-1'],
    /** Returns a response to send in place of the drive's, or undefined. */
    intercept: _request => undefined,
    /** Answers the next requests with `responses`, in order. */
    queueResponses(...responses) {
      server.intercept = () => responses.shift();
    },
    async stop() {
      httpServer.closeAllConnections();
      await new Promise(resolve => httpServer.close(resolve));
    },
  };

  function respond(request) {
    const token = request.headers.authorization?.replace('Bearer ', '');
    if (!server.validTokens.includes(token)) {
      return createErrorResponse(401, 'authError');
    }
    return server.intercept(request) ?? drive.respond(request);
  }

  const httpServer = createServer(async (incoming, outgoing) => {
    const request = await readRequest(incoming);
    server.requests.push(request);
    const response = respond(request);
    if (response !== NO_RESPONSE) {
      writeResponse(outgoing, response);
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  addTeardown(server.stop);

  const authorizer = createAuthorizer();
  const store = new GoogleDriveBackupStore({
    baseUrl: `http://127.0.0.1:${httpServer.address().port}`,
    authorizer,
    calculateMd5,
    timeoutMs: 30_000,
    retryDelaysMs: [1, 2, 4],
    ...storeOptions,
  });
  return { store, server, drive, authorizer };
}
