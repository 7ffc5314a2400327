// How many free scans or picks are left. It shows nothing with Premium.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useCurrentTime from '../../hooks/useCurrentTime';
import { selectRemainingUses } from '../../store/selectors/device';
import { Text } from '../ui';

export default function AllowanceText({ quota }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const count = useSelector((state) => selectRemainingUses(state, quota, now));
  if (count === null) return null;
  return (
    <Text variant="control" color="amberInk" isCentered>
      {t(`allowance.${quota}`, { count })}
    </Text>
  );
}
