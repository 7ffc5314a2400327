// Starts the preview for the whole run. Playwright calls the returned function at the end.
import { startPreview } from '../../../dev/startPreview';

export default async function startServers() {
  const { url, stopPreview } = await startPreview();
  process.env.PREVIEW_URL = url;
  return stopPreview;
}
