// The "Your data" group of Settings.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui';
import { useFormatters } from '../../i18n/FormattersContext';
import { shareBackup } from '../../store/thunks/backup';
import { shareCsvExport } from '../../store/thunks/importExport';
import ShareRow from './ShareRow';

export default function TransferGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const usesDecimalComma = useFormatters().formatAverage(0).includes(',');
  return (
    <RowGroup title={t('transfer.title')} footnote={t('transfer.footnote')}>
      <ShareRow
        icon="archive-outline"
        label={t('transfer.backUp')}
        hint={t('transfer.backUpHint')}
        buildThunk={shareBackup}
      />
      <Row
        icon="refresh-outline"
        label={t('restore.title')}
        onPress={() => navigation.navigate('Restore')}
      />
      <Row
        icon="download-outline"
        label={t('import.title')}
        hint={t('import.hint')}
        onPress={() => navigation.navigate('Import')}
      />
      <ShareRow
        icon="grid-outline"
        label={t('transfer.export')}
        hint={t('transfer.exportHint')}
        buildThunk={(onProgress) => shareCsvExport({ usesDecimalComma, onProgress })}
      />
    </RowGroup>
  );
}
