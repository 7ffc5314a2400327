// The one-field editor of a collection or a tag.
import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DeleteButton from '../../components/editor/DeleteButton';
import EditorLayout from '../../components/editor/EditorLayout';
import { TextField } from '../../components/ui';
import useEditorForm from '../../hooks/useEditorForm';
import { findById, removeById } from '../../lib/arrays';
import { createNameFormSchema } from '../../lib/diary/formSchemas';

/** Edits the entity `entityId` of `entities`, or a new one. `buildSaveThunk` takes the name. */
export default function NameEditor({
  title,
  entities,
  entityId,
  buildSaveThunk,
  deleteThunk,
  deleteMessage,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [initialName] = useState(findById(entities, entityId)?.name ?? '');

  const editor = useEditorForm({
    schema: createNameFormSchema(removeById(entities, entityId)),
    defaultValues: { name: initialName },
    async onSave({ name }) {
      await dispatch(buildSaveThunk(name));
      return CommonActions.goBack();
    },
  });

  return (
    <EditorLayout editor={editor} title={title}>
      <TextField
        control={editor.control}
        name="name"
        label={t('fields.name')}
        autoFocus={!entityId}
        enterKeyHint="done"
        onSubmitEditing={editor.submitForm}
      />
      {entityId && (
        <DeleteButton
          editor={editor}
          question={{
            title: t('common.deleteQuestion', { name: initialName }),
            message: deleteMessage,
          }}
          thunk={deleteThunk}
        />
      )}
    </EditorLayout>
  );
}
