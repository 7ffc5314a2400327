// The frame of every form control: its label above, its validation error below.
import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import { describeValidationError } from '../../i18n/wording';
import Caption from './Caption';
import Stack from './Stack';
import Text from './Text';

/** `error` is react-hook-form's field error, whose message is a translation key. */
export default function FormField({ label, error, onLayout, children }) {
  const { t } = useTranslation();
  const errorText = error ? describeValidationError(error.message, t) : null;
  useAnnouncement(errorText);

  return (
    <Stack gap="sm" onLayout={onLayout}>
      <Caption>{label}</Caption>
      {children}
      {errorText && (
        <Text role="alert" variant="detail" color="error">
          {errorText}
        </Text>
      )}
    </Stack>
  );
}
