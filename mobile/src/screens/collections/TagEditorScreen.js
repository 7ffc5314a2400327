// Renames or deletes the tag named by the route parameter `tagId`.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectTags } from '../../store/selectors/diary';
import { deleteTag, renameTag } from '../../store/thunks/collections';
import NameEditor from './NameEditor';

export default function TagEditorScreen({ route }) {
  const { tagId } = route.params;
  const { t } = useTranslation();
  const tags = useSelector(selectTags);
  return (
    <NameEditor
      title={t('collections.editTag')}
      entities={tags}
      entityId={tagId}
      buildSaveThunk={(name) => renameTag(tagId, name)}
      deleteThunk={deleteTag(tagId)}
      deleteMessage={t('collections.deleteTagMessage')}
    />
  );
}
