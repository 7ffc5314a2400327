// The client of the Aftersip server. Every failure is an ApiError.
import axios from 'axios';
import { Platform } from 'react-native';
import { getLocalDay } from '../lib/dates';
import { ApiError } from '../lib/errors';

const REQUEST_TIMEOUT_MS = 45_000;

function convertToApiError(error) {
  if (axios.isCancel(error)) return new ApiError('cancelled');
  if (error.code === 'ECONNABORTED') return new ApiError('timeout', { cause: error });
  if (!error.response) return new ApiError('unreachable', { cause: error });
  const body = error.response.data;
  const code = body?.error?.code ?? 'server_error';
  return new ApiError(code, { allowance: body?.allowance, cause: error });
}

/** `buildUploadPart(photoUri)` resolves with a stored photo in the form that FormData accepts. */
export function createApiClient({ baseUrl, getInstallId, buildUploadPart }) {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(null, (error) => Promise.reject(convertToApiError(error)));

  async function sendAsInstall(request) {
    const headers = { ...request.headers, 'X-Install-Id': await getInstallId() };
    const { data } = await client.request({ ...request, headers });
    // A Wi-Fi sign-in page answers any request with 200.
    if (!data?.allowance) throw new ApiError('unreachable');
    return data;
  }

  async function postForm(url, { fields, photoUri, signal }) {
    const data = new FormData();
    data.append('localDate', getLocalDay(new Date()));
    for (const [name, value] of Object.entries(fields)) data.append(name, value);
    if (photoUri) data.append('photo', await buildUploadPart(photoUri));
    // Without this header axios sends its URL-encoded default, which Android rejects for a form.
    const headers = { 'Content-Type': 'multipart/form-data' };
    return sendAsInstall({ method: 'POST', url, data, headers, signal });
  }

  return {
    scanLabel: ({ photoUri, signal }) => postForm('/scan', { fields: {}, photoUri, signal }),

    requestPick({ mode, context, photoUri, menuText, signal }) {
      const fields = { mode, context: JSON.stringify(context), ...(menuText && { menuText }) };
      return postForm('/pick', { fields, photoUri, signal });
    },

    getEntitlement: () =>
      sendAsInstall({ url: '/entitlement', params: { localDate: getLocalDay(new Date()) } }),

    confirmPurchase({ platform, purchaseToken }) {
      const data = { platform, purchaseToken, localDate: getLocalDay(new Date()) };
      return sendAsInstall({ method: 'POST', url: '/entitlement', data });
    },

    /** Sent without the install ID, so that events cannot be linked to an install. */
    async sendEvents({ appVersion, events }) {
      await client.post('/events', { platform: Platform.OS, appVersion, events });
    },
  };
}
