// Names the file under preview. Pressing it chooses another.
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../components/ui';

export default function ChosenFile({ label, onPress }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row
        isLarge
        icon="document-text-outline"
        label={label}
        hint={t('transfer.chooseAnother')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
