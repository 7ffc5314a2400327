// Installs React Native's own XMLHttpRequest and FormData, over node:http in place of the native
// networking module. Import this before axios, which looks for XMLHttpRequest when it loads.
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import FormData from 'react-native/Libraries/Network/FormData';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

const BOUNDARY = 'native-boundary';

const eventEmitter = new EventEmitter();
const requestsById = new Map();

function encodePart({ headers, string, uri }) {
  const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = string ?? readFileSync(fileURLToPath(uri));
  return [`--${BOUNDARY}\r\n`, ...headerLines, '\r\n', content, '\r\n'];
}

function writeBody(request, data) {
  if (!(data instanceof FormData)) return request.end(data);
  // As on Android, a content type that the caller has set takes precedence.
  const contentType = request.getHeader('content-type') ?? 'multipart/form-data';
  request.setHeader('content-type', `${contentType}; boundary=${BOUNDARY}`);
  for (const chunk of data.getParts().flatMap(encodePart)) request.write(chunk);
  return request.end(`--${BOUNDARY}--\r\n`);
}

async function emitResponse(requestId, request) {
  const emitEvent = (eventName, ...values) => eventEmitter.emit(eventName, [requestId, ...values]);
  try {
    const [response] = await once(request, 'response');
    emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers);
    emitEvent('didReceiveNetworkData', await text(response));
    emitEvent('didCompleteNetworkResponse', null);
  } catch (error) {
    emitEvent('didCompleteNetworkResponse', error.message);
  }
}

Object.assign(RCTNetworking, {
  addListener(eventName, listener) {
    eventEmitter.on(eventName, listener);
    return { remove: () => eventEmitter.off(eventName, listener) };
  },

  sendRequest(method, _name, url, headers, data, _type, _isIncremental, _timeout, onCreated) {
    const requestId = requestsById.size + 1;
    const request = http.request(url, { method, headers });
    requestsById.set(requestId, request);
    onCreated(requestId);
    emitResponse(requestId, request);
    writeBody(request, data);
  },

  abortRequest: (requestId) => requestsById.get(requestId).destroy(),
});

Object.assign(globalThis, { FormData, XMLHttpRequest });
