// The currency, the language, and the way to the collections manager.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import CurrencySheet from '../../components/settings/CurrencySheet';
import { ChoiceSheet, Row, RowGroup } from '../../components/ui';
import useSaveChange from '../../hooks/useSaveChange';
import useServices from '../../hooks/useServices';
import LANGUAGE_NAMES from '../../i18n/languageNames.json';
import { getLanguageDirection, LANGUAGES, resolveLanguage } from '../../i18n/languages';
import { selectSettings } from '../../store/selectors/device';
import { updateSettings } from '../../store/thunks/settings';

export default function GeneralGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const saveChange = useSaveChange();
  const settings = useSelector(selectSettings);
  const [openSheetName, setOpenSheetName] = useState(null);

  const closeSheet = () => setOpenSheetName(null);
  const getLanguageName = (language) => LANGUAGE_NAMES[language] ?? t('settings.systemLanguage');

  async function changeLanguage(language) {
    if (!(await saveChange(updateSettings({ language })))) return;
    const direction = getLanguageDirection(resolveLanguage(language, system.getLocales()));
    if (direction === system.getLayoutDirection()) return;
    system.setLayoutDirection(direction);
    await system.restartApp();
  }

  return (
    <>
      <RowGroup title={t('settings.general')} footnote={t('settings.currencyFootnote')}>
        <Row
          icon="albums-outline"
          label={t('collections.title')}
          onPress={() => navigation.navigate('Collections')}
        />
        <Row
          icon="language-outline"
          label={t('settings.language')}
          value={getLanguageName(settings.language)}
          onPress={() => setOpenSheetName('language')}
        />
        <Row
          icon="cash-outline"
          label={t('settings.currency')}
          value={settings.currency}
          onPress={() => setOpenSheetName('currency')}
        />
      </RowGroup>
      {openSheetName === 'currency' && (
        <CurrencySheet
          value={settings.currency}
          onChange={(currency) => saveChange(updateSettings({ currency }))}
          onClosed={closeSheet}
        />
      )}
      {openSheetName === 'language' && (
        <ChoiceSheet
          title={t('settings.language')}
          options={['system', ...LANGUAGES].map((value) => ({
            value,
            label: getLanguageName(value),
          }))}
          value={settings.language}
          onChange={changeLanguage}
          onClosed={closeSheet}
        />
      )}
    </>
  );
}
