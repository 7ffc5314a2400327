// A small label in capitals, above a field or a group.
import { useTranslation } from 'react-i18next';
import Text from './Text';

export default function Caption({ children, color = 'secondaryInk', ...textProps }) {
  const { i18n } = useTranslation();
  // `textTransform` follows the system's locale, which is wrong for an in-app Turkish or Greek.
  return (
    <Text variant="capitals" color={color} {...textProps}>
      {children.toLocaleUpperCase(i18n.language)}
    </Text>
  );
}
