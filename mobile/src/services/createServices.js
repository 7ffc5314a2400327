// Adds the services that are built on other services: the API client, analytics and photos.
import { createAnalytics } from './analytics';
import { createApiClient } from './api';
import { createInstallIdLoader } from './installId';
import { createPhotoStore } from './photos';

/** `baseServices` holds the members of deviceServices, and `billing`. */
export function createServices(baseServices, apiUrl) {
  const api = createApiClient({
    baseUrl: apiUrl,
    getInstallId: createInstallIdLoader(baseServices),
    buildUploadPart: baseServices.files.buildUploadPart,
  });
  return {
    ...baseServices,
    api,
    analytics: createAnalytics({ ...baseServices, api }),
    photos: createPhotoStore(baseServices),
  };
}
