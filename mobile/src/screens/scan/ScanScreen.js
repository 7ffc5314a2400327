// Photographs a label and opens the drink editor with what the server read.
import { useTranslation } from 'react-i18next';
import CaptureLayout from '../../components/capture/CaptureLayout';
import { Button, showToast } from '../../components/ui';
import usePhotoRequest from '../../hooks/usePhotoRequest';
import useSaveChange from '../../hooks/useSaveChange';
import useServices from '../../hooks/useServices';
import { convertItemToDrinkFields } from '../../lib/picks/menuItems';
import { detachPendingPhoto } from '../../store/thunks/photos';
import { scanLabel } from '../../store/thunks/recognition';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { analytics } = useServices();
  const saveChange = useSaveChange();

  const openEditor = (scannedFields) => navigation.replace('DrinkEditor', { scannedFields });

  async function handleResponse({ outcome, result, messageKey }, photoUri) {
    analytics.trackEvent('scan_finished', { outcome });
    // Once the server has read a photo, a retry would give the same answer.
    if (outcome === 'success' || outcome === 'not_found')
      await saveChange(detachPendingPhoto('scans'));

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
