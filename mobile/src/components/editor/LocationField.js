// The form's `location`, with recent places to tap.
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { findRecentLocations } from '../../lib/diary/recentLocations';
import { selectTastings } from '../../store/selectors/diary';
import { Chip, ChipGroup, TextField } from '../ui';

export default function LocationField({ control }) {
  const { t } = useTranslation();
  const tastings = useSelector(selectTastings);
  const { field } = useController({ control, name: 'location' });
  const locations = useMemo(
    () => findRecentLocations(tastings, field.value),
    [tastings, field.value],
  );
  return (
    <TextField
      control={control}
      name="location"
      label={t('fields.location')}
      autoCapitalize="words"
    >
      {locations.length > 0 && (
        <ChipGroup scrolls>
          {locations.map((location) => (
            <Chip
              key={location}
              icon="location-outline"
              label={location}
              onPress={() => field.onChange(location)}
            />
          ))}
        </ChipGroup>
      )}
    </TextField>
  );
}
