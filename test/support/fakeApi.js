// The API client without a server. It gives canned results, or a refusal, a delay or an error.
import { PREMIUM_ALLOWANCE } from '@aftersip/common/allowance';
import { ApiError } from '@aftersip/mobile/src/lib/errors';
import { addDays } from 'date-fns/addDays';

export const FULL_ALLOWANCE = { scansLeft: 1, nextScanDate: null, picksLeft: 3, nextPickAt: null };

export const SCANNED_DRINK = {
  name: 'Viña Alta Reserva 2018',
  producer: 'Bodegas Mirasierra',
  collection: 'Wine',
  style: 'Tempranillo',
  origin: 'Rioja, Spain',
  abv: 14,
};

const BEER_ITEM = { producer: null, collection: 'Beer', origin: null, abv: null, price: 6.5 };

export const MENU_ITEMS = [
  {
    ...BEER_ITEM,
    name: 'Midnight Oat Stout',
    style: 'Stout',
    reason: { code: 'same_style', style: 'Stout', drink: 'Coal Harbour', rating: 9 },
  },
  { ...BEER_ITEM, name: 'Valley Pilsner', style: 'Pilsner', reason: { code: 'classic' } },
  { ...BEER_ITEM, name: 'Sunset Sour', style: 'Sour', reason: { code: 'no_history' } },
];

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new ApiError('cancelled'));
    });
  });
}

export function createFakeApi() {
  const requests = [];
  const behaviors = new Map();
  let entitlement = { premium: false, expiresAt: null, allowance: FULL_ALLOWANCE };

  function grantPremium() {
    const expiresAt = addDays(new Date(), 30).toISOString();
    entitlement = { premium: true, expiresAt, allowance: PREMIUM_ALLOWANCE };
    return entitlement;
  }

  function createMethod(methodName, buildResult) {
    return async (request) => {
      requests.push({ methodName, request });
      const { result, errorCode, allowance, delayMs } = behaviors.get(methodName) ?? {};
      behaviors.delete(methodName);
      if (delayMs) await waitUnlessAborted(delayMs, request?.signal);
      if (errorCode) throw new ApiError(errorCode, { allowance });
      return result ?? buildResult();
    };
  }

  return {
    scanLabel: createMethod('scanLabel', () => ({
      drink: SCANNED_DRINK,
      allowance: entitlement.allowance,
    })),
    requestPick: createMethod('requestPick', () => ({
      choice: MENU_ITEMS[0],
      alternatives: MENU_ITEMS.slice(1),
      menuItems: MENU_ITEMS,
      allowance: entitlement.allowance,
    })),
    getEntitlement: createMethod('getEntitlement', () => entitlement),
    confirmPurchase: createMethod('confirmPurchase', grantPremium),
    sendEvents: createMethod('sendEvents', () => undefined),

    /** Sets how the next call of `methodName` ends: `{ result, errorCode, allowance, delayMs }`. */
    setNextResponse: (methodName, behavior) => behaviors.set(methodName, behavior),

    listRequests: (methodName) =>
      requests.filter((entry) => entry.methodName === methodName).map(({ request }) => request),
  };
}
