// The form's `tastedAt`, edited with the platform's date and time pickers.
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import useServices from '../../hooks/useServices';
import { useFormatters } from '../../i18n/FormattersContext';
import { getWallClockText, replaceWallClockTime } from '../../lib/dates';
import { useTheme } from '../../theme';
import { Button, ButtonRow, FormField } from '../ui';
import useScrollOnError from './useScrollOnError';

// Android shows the picker as a dialog, which closes itself; iOS shows it under the buttons.
const IS_DIALOG = Platform.OS === 'android';

export default function TastedAtField({ control }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { scheme } = useTheme();
  const { field, fieldState } = useController({ control, name: 'tastedAt' });
  const recordOffset = useScrollOnError(field.ref);
  const { value: tastedAt, onChange } = field;
  const [pickerMode, setPickerMode] = useState(null);

  function togglePicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode === pickerMode ? null : mode);
  }

  // Android resets its open dialog to `value` whenever either callback changes.
  const closePicker = useCallback(() => setPickerMode(null), []);
  const handleValueChange = useCallback(
    (_event, date) => {
      if (IS_DIALOG) closePicker();
      onChange(replaceWallClockTime(tastedAt, date));
    },
    [closePicker, onChange, tastedAt],
  );

  return (
    <FormField label={t('fields.tastedAt')} error={fieldState.error} onLayout={recordOffset}>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={formatDate(tastedAt)}
          aria-expanded={pickerMode === 'date'}
          onPress={() => togglePicker('date')}
        />
        <Button
          variant="secondary"
          icon="time-outline"
          label={formatTime(tastedAt)}
          aria-expanded={pickerMode === 'time'}
          onPress={() => togglePicker('time')}
        />
      </ButtonRow>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          display={IS_DIALOG ? 'default' : 'spinner'}
          themeVariant={scheme}
          value={parseISO(getWallClockText(tastedAt))}
          onValueChange={handleValueChange}
          onDismiss={closePicker}
        />
      )}
    </FormField>
  );
}
