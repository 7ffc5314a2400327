// The drink's photo in the editor, with a sheet to take, choose or remove it.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import DrinkThumbnail from '../drinks/DrinkThumbnail';
import { ActionSheet, Button, Stack } from '../ui';
import usePhotoField from './usePhotoField';

export default function PhotoField({ editor }) {
  const { t } = useTranslation();
  const { photoUri, isImporting, takePhoto, choosePhoto, removePhoto } = usePhotoField(editor);
  const collectionId = useWatch({ control: editor.control, name: 'collectionId' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const actions = [
    { icon: 'camera-outline', label: t('camera.takePhoto'), onSelect: takePhoto },
    { icon: 'images-outline', label: t('camera.chooseFromGallery'), onSelect: choosePhoto },
    photoUri && {
      icon: 'trash-outline',
      label: t('drink.removePhoto'),
      isDestructive: true,
      onSelect: removePhoto,
    },
  ].filter(Boolean);

  return (
    <Stack isRow gap="lg">
      <DrinkThumbnail drink={{ photoUri, collectionId }} size={sizes.tileLarge} />
      <Button
        isSmall
        variant="secondary"
        icon="camera-outline"
        label={photoUri ? t('drink.changePhoto') : t('drink.addPhoto')}
        isBusy={isImporting}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('fields.photo')}
          actions={actions}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
