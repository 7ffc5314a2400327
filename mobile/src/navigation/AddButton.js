// The amber plus of the tab bar, and the Add sheet that it opens.
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Icon, Touchable } from '../components/ui';
import useAddActions from '../hooks/useAddActions';
import useServices from '../hooks/useServices';
import { createThemedStyles, radii, sizes, useTheme } from '../theme';

export default function AddButton({ style }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const { startManualEntry, startScan, startSmartPick } = useAddActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const actions = [
    {
      icon: 'create-outline',
      label: t('add.manual'),
      hint: t('add.manualHint'),
      onSelect: startManualEntry,
    },
    { icon: 'scan-outline', label: t('add.scan'), hint: t('add.scanHint'), onSelect: startScan },
    {
      icon: 'sparkles-outline',
      label: t('add.pick'),
      hint: t('add.pickHint'),
      onSelect: startSmartPick,
    },
  ];

  function openSheet() {
    haptics.playLightImpact();
    setIsSheetOpen(true);
  }

  return (
    <>
      <Touchable aria-label={t('add.button')} onPress={openSheet} style={[styles.button, style]}>
        <LinearGradient colors={[colors.amberHighlight, colors.amber]} style={styles.gradient}>
          <Icon name="add" size="xl" color="inkOnAmber" />
        </LinearGradient>
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title={t('add.title')}
          actions={actions}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: { borderRadius: radii.pill, boxShadow: shadows.medium },
  gradient: {
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: sizes.addButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
