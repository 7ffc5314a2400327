// Edits the form's `tags`: the chosen `names`, and the `draft` that is being typed.
import { MAX_NAME_LENGTH } from '@aftersip/common/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { addTagName, suggestTags } from '../../lib/diary/tagInput';
import { selectTags } from '../../store/selectors/diary';
import { Chip, ChipGroup, FormField, Input } from '../ui';

export default function TagField({ control }) {
  const { t } = useTranslation();
  const tags = useSelector(selectTags);
  const { field } = useController({ control, name: 'tags' });
  const { names, draft } = field.value;
  const suggestions = suggestTags(tags, field.value);

  const addName = (name) => field.onChange({ names: addTagName(names, name), draft: '' });
  const removeName = (name) =>
    field.onChange({ names: names.filter((other) => other !== name), draft });

  return (
    <FormField label={t('fields.tags')}>
      <Input
        aria-label={t('fields.tags')}
        placeholder={t('drink.addTag')}
        autoCapitalize="none"
        maxLength={MAX_NAME_LENGTH}
        submitBehavior="submit"
        value={draft}
        onChangeText={(text) => field.onChange({ names, draft: text })}
        onSubmitEditing={() => addName(draft)}
      />
      {names.length + suggestions.length > 0 && (
        <ChipGroup>
          {names.map((name) => (
            <Chip
              key={name}
              isSelected
              label={name}
              trailingIcon="close"
              onPress={() => removeName(name)}
            />
          ))}
          {suggestions.map(({ id, name }) => (
            <Chip
              key={id}
              isSelected={false}
              label={name}
              icon="add"
              onPress={() => addName(name)}
            />
          ))}
        </ChipGroup>
      )}
    </FormField>
  );
}
