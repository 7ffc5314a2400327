// The client of the Aftersip server. Every failure is an ApiError.
import axios from 'axios';
import { Platform } from 'react-native';
import { getLocalDay } from '../lib/dates';
import { ApiError } from '../lib/errors';

const REQUEST_TIMEOUT_MS = 45_000;

function convertToApiError(error) {
  if (axios.isCancel(error)) return new ApiError('cancelled');
  if (!error.response) return new ApiError('unreachable', { cause: error });
  const body = error.response.data;
  const code = body?.error?.code ?? 'server_error';
  return new ApiError(code, { allowance: body?.allowance, cause: error });
}

/** `buildUploadPart(photoUri)` resolves with a stored photo in the form that FormData accepts. */
export function createApiClient({
  baseUrl,
  getInstallId,
  buildUploadPart,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) {
  const client = axios.create({ baseURL: baseUrl });

  async function sendRequest(request) {
    // axios's `timeout` is the native one, which Android reports as a network error and which iOS
    // restarts whenever a byte is transferred.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([timeoutSignal, request.signal].filter(Boolean));
    try {
      return await client.request({ ...request, signal });
    } catch (error) {
      throw timeoutSignal.aborted ? new ApiError('timeout') : convertToApiError(error);
    }
  }

  async function sendAsInstall(request) {
    const headers = { 'X-Install-Id': await getInstallId() };
    const { data } = await sendRequest({ ...request, headers });
    // A Wi-Fi sign-in page answers any request with 200.
    if (!data?.allowance) throw new ApiError('unreachable');
    return data;
  }

  async function postForm(url, { fields, photoUri, signal }) {
    const data = new FormData();
    data.append('localDate', getLocalDay(new Date()));
    for (const [name, value] of Object.entries(fields)) data.append(name, value);
    if (photoUri) data.append('photo', await buildUploadPart(photoUri));
    return sendAsInstall({ method: 'POST', url, data, signal });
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
      const data = { platform: Platform.OS, appVersion, events };
      await sendRequest({ method: 'POST', url: '/events', data });
    },
  };
}
