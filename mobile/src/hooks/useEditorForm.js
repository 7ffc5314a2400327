// The behaviour that every editor shares: validation, a double-tap guard, a visible save failure,
// and a question before typed text is discarded.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useAsyncAction from './useAsyncAction';
import useConfirmation from './useConfirmation';
import useRouteDispatch from './useRouteDispatch';
import useServices from './useServices';

/**
 * `onSave(values)` receives the output of `schema`. It resolves with the navigation action that
 * leaves the editor, or with null to stay. `hasUnsavedDefaults` marks values from a scan.
 */
export default function useEditorForm({
  schema,
  defaultValues,
  hasUnsavedDefaults = false,
  onSave,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatchForRoute = useRouteDispatch();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  // The resolver for zod would add a second build of zod to the bundle.
  const form = useForm({ resolver: standardSchemaResolver(schema), defaultValues });
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const isFinishedRef = useRef(false);
  const pendingInputRef = useRef(null);

  function confirmDiscard() {
    return requestConfirmation({
      title: t('editor.discardTitle'),
      message: t('editor.discardMessage'),
      confirmText: t('editor.discard'),
      cancelText: t('editor.keepEditing'),
    });
  }

  usePreventRemove(form.formState.isDirty || hasUnsavedDefaults, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  /** Leaves without asking about unsaved changes. */
  function finishEditing(navigationAction) {
    isFinishedRef.current = true;
    dispatchForRoute(navigationAction);
  }

  /** For a field whose value is still being prepared, such as a photo that is being encoded. */
  function delaySubmitUntil(promise) {
    pendingInputRef.current = promise;
    return promise;
  }

  async function saveValues(values, saveHandler) {
    const navigationAction = await saveHandler(values);
    if (!navigationAction) return;
    haptics.playSuccess();
    finishEditing(navigationAction);
  }

  const [submitWith, isSaving] = useAsyncAction(
    async (saveHandler) => {
      // Save stays on screen while the editor slides away.
      if (isFinishedRef.current) return;
      setHasSaveFailed(false);
      await Promise.allSettled([pendingInputRef.current]);
      await form.handleSubmit((values) => saveValues(values, saveHandler))();
    },
    { onError: () => setHasSaveFailed(true) },
  );

  return {
    control: form.control,
    delaySubmitUntil,
    finishEditing,
    hasSaveFailed,
    isSaving,
    setValue: form.setValue,
    submitForm: () => submitWith(onSave),
    submitWith,
  };
}
