// The Settings tab.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PrivacyGroup from '../../components/settings/PrivacyGroup';
import ThemeSelector from '../../components/settings/ThemeSelector';
import { Row, RowGroup, Screen, ScreenScrollView, TabHeader, Text } from '../../components/ui';
import useConfirmedDeletion from '../../hooks/useConfirmedDeletion';
import useServices from '../../hooks/useServices';
import { deleteAllData } from '../../store/thunks/settings';
import { spacing } from '../../theme';
import TransferGroup from '../transfer/TransferGroup';
import GeneralGroup from './GeneralGroup';
import RemindersGroup from './RemindersGroup';
import SubscriptionGroup from './SubscriptionGroup';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const confirmAndDelete = useConfirmedDeletion();

  function confirmDeleteAll() {
    const question = {
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllMessage'),
    };
    confirmAndDelete(question, deleteAllData());
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.settings')} />
      <ScreenScrollView>
        <SubscriptionGroup />
        <RowGroup title={t('settings.theme')}>
          <View style={styles.themes}>
            <ThemeSelector />
          </View>
        </RowGroup>
        <GeneralGroup />
        <RemindersGroup />
        <TransferGroup />
        <PrivacyGroup />
        <RowGroup>
          <Row
            isDestructive
            icon="trash-outline"
            label={t('settings.deleteAll')}
            trailing={null}
            onPress={confirmDeleteAll}
          />
        </RowGroup>
        <Text variant="small" color="secondaryInk" isCentered>
          {t('settings.version', { version: appVersion })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ themes: { padding: spacing.md } });
