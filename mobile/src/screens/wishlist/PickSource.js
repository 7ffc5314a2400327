// The Smart Pick that a wishlist item came from, and its reason. It opens the pick if that is kept.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon, Row } from '../../components/ui';
import { describeReason } from '../../i18n/wording';
import { selectPick } from '../../store/selectors/diary';
import { createThemedStyles, radii } from '../../theme';

export default function PickSource({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const pick = useSelector((state) => selectPick(state, item.pickId));
  if (!pick && !item.reason) return null;
  return (
    <View style={styles.panel}>
      <Row
        leading={<Icon name="sparkles" size="sm" color="amberInk" />}
        label={t('wishlist.fromPick')}
        hint={item.reason && describeReason(item.reason, t)}
        onPress={pick && (() => navigation.navigate('PickResult', { pick }))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderRadius: radii.md, backgroundColor: colors.amberWash },
}));
