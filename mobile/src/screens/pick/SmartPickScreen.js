// The first step of a Smart Pick: the mode, then a photo or pasted text.
import { PICK_MODES } from '@aftersip/common/picks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AllowanceText from '../../components/capture/AllowanceText';
import RequestNotice from '../../components/capture/RequestNotice';
import {
  Button,
  IconButton,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  Stack,
  StackHeader,
  Text,
} from '../../components/ui';
import usePaywall from '../../hooks/usePaywall';
import PickModeCard from './PickModeCard';

export default function SmartPickScreen({ navigation }) {
  const { t } = useTranslation();
  const { ensureAllowance } = usePaywall();
  const [mode, setMode] = useState('solid');

  async function openMenuInput(screenName) {
    if (await ensureAllowance('picks')) navigation.navigate(screenName, { mode });
  }

  return (
    <Screen>
      <StackHeader title={t('pick.title')}>
        <IconButton
          isFilled
          icon="time-outline"
          label={t('pick.pastPicks')}
          onPress={() => navigation.navigate('PastPicks')}
        />
      </StackHeader>
      <ScreenScrollView gap="lg">
        <RequestNotice offlineMessage={t('camera.offlineMessage')} />
        <Stack gap="sm">
          <Text role="heading" variant="title">
            {t('pick.modeQuestion')}
          </Text>
          <Text color="secondaryInk">{t('pick.modeMessage')}</Text>
        </Stack>
        <Stack role="radiogroup" aria-label={t('pick.modeQuestion')}>
          {PICK_MODES.map((option) => (
            <PickModeCard
              key={option}
              mode={option}
              isSelected={option === mode}
              onSelect={setMode}
            />
          ))}
        </Stack>
        <AllowanceText quota="picks" />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="camera-outline"
          label={t('pick.photographMenu')}
          onPress={() => openMenuInput('MenuCamera')}
        />
        <Button
          variant="plain"
          icon="clipboard-outline"
          label={t('pick.pasteMenu')}
          onPress={() => openMenuInput('MenuText')}
        />
      </ScreenFooter>
    </Screen>
  );
}
