// Photographs a menu and opens the result. Route parameter: `mode`.
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import CaptureLayout from '../../components/capture/CaptureLayout';
import usePhotoRequest from '../../hooks/usePhotoRequest';
import useRouteDispatch from '../../hooks/useRouteDispatch';
import useSaveChange from '../../hooks/useSaveChange';
import useServices from '../../hooks/useServices';
import { releasePhotos } from '../../store/thunks/photos';
import { savePick } from '../../store/thunks/picks';
import { requestPick } from '../../store/thunks/recognition';

export default function MenuCameraScreen({ route }) {
  const { mode } = route.params;
  const { t } = useTranslation();
  const { analytics, haptics } = useServices();
  const dispatch = useDispatch();
  const dispatchForRoute = useRouteDispatch();
  const saveChange = useSaveChange();

  async function handleResponse({ outcome, result: pick }) {
    analytics.trackEvent('pick_finished', { mode, input: 'photo', outcome });
    if (outcome !== 'success') return;
    await saveChange(savePick(pick));
    haptics.playSuccess();
    dispatchForRoute(StackActions.replace('PickResult', { pick }));
  }

  const capture = usePhotoRequest({
    quota: 'picks',
    buildThunk: (request) => requestPick({ ...request, mode }),
    onResponse: handleResponse,
  });

  // A photo that the server has read stays on screen, and is deleted when the screen closes.
  useEffect(() => () => dispatch(releasePhotos([capture.photoUri])), [capture.photoUri, dispatch]);

  return (
    <CaptureLayout
      capture={capture}
      title={t(`pickModes.${mode}.title`)}
      hint={t('pick.cameraHint')}
      progressMessage={t('pick.reading')}
    />
  );
}
