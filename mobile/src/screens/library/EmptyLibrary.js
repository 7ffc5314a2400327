// The Library tab before the first drink.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, ScreenScrollView, TabHeader } from '../../components/ui';
import useAddActions from '../../hooks/useAddActions';

export default function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startManualEntry, startScan } = useAddActions();
  return (
    <Screen>
      <TabHeader title={t('tabs.library')} />
      <ScreenScrollView>
        <EmptyState
          icon="wine-outline"
          title={t('library.emptyTitle')}
          message={t('library.emptyMessage')}
        >
          <Button icon="add" label={t('add.title')} onPress={startManualEntry} />
          <Button
            variant="secondary"
            icon="scan-outline"
            label={t('scan.title')}
            onPress={startScan}
          />
          <Button
            isSmall
            variant="plain"
            label={t('library.import')}
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
