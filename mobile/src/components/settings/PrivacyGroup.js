// The analytics opt-out and the legal documents, for onboarding and Settings.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../ui';
import SettingSwitchRow from './SettingSwitchRow';

export default function PrivacyGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDocument = (documentName) => navigation.navigate('Legal', { documentName });
  return (
    <RowGroup title={t('settings.privacy')}>
      <SettingSwitchRow
        settingName="analyticsOn"
        icon="pulse-outline"
        label={t('settings.analytics')}
        hint={t('settings.analyticsHint')}
      />
      <Row
        icon="shield-checkmark-outline"
        label={t('legal.privacy.title')}
        onPress={() => openDocument('privacy')}
      />
      <Row
        icon="document-text-outline"
        label={t('legal.terms.title')}
        onPress={() => openDocument('terms')}
      />
    </RowGroup>
  );
}
