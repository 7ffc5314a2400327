// Photographs a label and opens the drink editor with what the server read.
import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import CaptureLayout from '../../components/capture/CaptureLayout';
import { Button, showToast } from '../../components/ui';
import usePhotoRequest from '../../hooks/usePhotoRequest';
import useRouteDispatch from '../../hooks/useRouteDispatch';
import useServices from '../../hooks/useServices';
import { convertItemToDrinkFields } from '../../lib/picks/menuItems';
import { scanLabel } from '../../store/thunks/recognition';

export default function ScanScreen() {
  const { t } = useTranslation();
  const { analytics } = useServices();
  const dispatchForRoute = useRouteDispatch();

  const openEditor = (scannedFields) =>
    dispatchForRoute(StackActions.replace('DrinkEditor', { scannedFields }));

  async function handleResponse({ outcome, result, messageKey }, photoUri) {
    analytics.trackEvent('scan_finished', { outcome });
    if (outcome === 'success') {
      openEditor({ ...convertItemToDrinkFields(result), photoUri });
    } else if (outcome === 'not_found' || outcome === 'error') {
      showToast(t(messageKey), 'error');
      openEditor({ photoUri });
    }
  }

  const capture = usePhotoRequest({
    quota: 'scans',
    buildThunk: scanLabel,
    onResponse: handleResponse,
  });

  return (
    <CaptureLayout
      capture={capture}
      title={t('scan.title')}
      hint={t('scan.hint')}
      progressMessage={t('scan.reading')}
    >
      <Button
        variant="secondary"
        label={t('add.manual')}
        onPress={() => openEditor({ photoUri: capture.photoUri })}
      />
    </CaptureLayout>
  );
}
