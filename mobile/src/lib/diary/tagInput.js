// The rules of the tag field.
import { foldText } from '@aftersip/common/text';
import { normalizeName } from './names';

const MAX_SUGGESTIONS = 8;

function includesName(names, name) {
  return names.map(normalizeName).includes(normalizeName(name));
}

export function addTagName(names, typedName) {
  const name = typedName.trim();
  return name === '' || includesName(names, name) ? names : [...names, name];
}

/** Returns existing tags that contain `draft` and are not among `names`. */
export function suggestTags(tags, { names, draft }) {
  const foldedDraft = foldText(draft.trim());
  return tags
    .filter(({ name }) => !includesName(names, name) && foldText(name).includes(foldedDraft))
    .slice(0, MAX_SUGGESTIONS);
}
