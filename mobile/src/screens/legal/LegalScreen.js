// The privacy notice or the terms, by the route parameter `documentName`.
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView, Stack, StackHeader, Text } from '../../components/ui';

const SECTION_NAMES = {
  privacy: ['device', 'reading', 'install', 'analytics', 'control'],
  terms: ['use', 'suggestions', 'subscription', 'data'],
};

export default function LegalScreen({ route }) {
  const { documentName } = route.params;
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader isModal title={t(`legal.${documentName}.title`)} />
      {/* Nothing inside takes focus, so a keyboard needs the scroll view itself to take it. */}
      <ScreenScrollView tabIndex={0}>
        {SECTION_NAMES[documentName].map((sectionName) => (
          <Stack key={sectionName} gap="xs">
            <Text role="heading" variant="headline">
              {t(`legal.${documentName}.${sectionName}.heading`)}
            </Text>
            <Text color="secondaryInk">{t(`legal.${documentName}.${sectionName}.body`)}</Text>
          </Stack>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
