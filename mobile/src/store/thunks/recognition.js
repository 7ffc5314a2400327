// Sends labels and menus to the server. Both thunks reject with ApiError.
import { ApiError } from '../../lib/errors';
import { buildRecommendations } from '../../lib/picks/recommendations';
import { selectLoggedDrink, selectPickContext } from '../selectors/library';
import { allowanceReceived } from '../slices/entitlement';

function sendMeteredRequest(sendRequest) {
  return async (dispatch, _getState, { services }) => {
    if (await services.network.isOffline()) throw new ApiError('offline');
    try {
      const response = await sendRequest(services.api);
      dispatch(allowanceReceived(response.allowance));
      return response;
    } catch (error) {
      if (error.allowance) dispatch(allowanceReceived(error.allowance));
      if (error.code === 'unreachable' && (await services.network.isOffline())) {
        throw new ApiError('offline', { cause: error });
      }
      throw error;
    }
  };
}

/** Resolves with the API's Item for the label in the stored photo. */
export function scanLabel({ photoUri, signal }) {
  return async (dispatch) => {
    const sendRequest = (api) => api.scanLabel({ photoUri, signal });
    const { drink } = await dispatch(sendMeteredRequest(sendRequest));
    return drink;
  };
}

/** Takes `photoUri` or `menuText`. Resolves with a pick that is not stored yet. */
export function requestPick({ mode, photoUri, menuText, signal }) {
  return async (dispatch, getState, { services }) => {
    const context = selectPickContext(getState());
    const sendRequest = (api) => api.requestPick({ mode, context, photoUri, menuText, signal });
    const { menuItems } = await dispatch(sendMeteredRequest(sendRequest));
    const findLoggedDrink = (item) => selectLoggedDrink(getState(), item);
    return {
      id: services.generateId(),
      mode,
      ...buildRecommendations(menuItems, mode, findLoggedDrink),
      createdAt: new Date().toISOString(),
      outcome: 'none',
    };
  };
}
