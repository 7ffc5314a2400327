// Photographs a menu and opens the result. Route parameter: `mode`.
import { useTranslation } from 'react-i18next';
import CaptureLayout from '../../components/capture/CaptureLayout';
import usePhotoRequest from '../../hooks/usePhotoRequest';
import useSaveChange from '../../hooks/useSaveChange';
import useServices from '../../hooks/useServices';
import { deletePendingPhoto } from '../../store/thunks/photos';
import { savePick } from '../../store/thunks/picks';
import { requestPick } from '../../store/thunks/recognition';

export default function MenuCameraScreen({ navigation, route }) {
  const { mode } = route.params;
  const { t } = useTranslation();
  const { analytics, haptics } = useServices();
  const saveChange = useSaveChange();

  async function handleResponse({ outcome, result: pick }) {
    analytics.trackEvent('pick_finished', { mode, input: 'photo', outcome });
    if (outcome !== 'success') return;
    await saveChange(savePick(pick));
    haptics.playSuccess();
    navigation.replace('PickResult', { pick });
    await saveChange(deletePendingPhoto('picks'));
  }

  const capture = usePhotoRequest({
    quota: 'picks',
    buildThunk: (request) => requestPick({ ...request, mode }),
    onResponse: handleResponse,
  });

  return (
    <CaptureLayout
      capture={capture}
      title={t(`pickModes.${mode}.title`)}
      hint={t('pick.cameraHint')}
      progressMessage={t('pick.reading')}
    />
  );
}
