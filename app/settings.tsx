import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import {
  AccountCard,
  ListGroup,
  MembershipSection,
  ReplayTourRow,
  Screen,
  Section,
  SharedDeviceRow,
  SignOutButton,
  Text,
  VoiceLanguageRow,
} from '@/components';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen title={t('settings.title')}>
      {user && <AccountCard user={user} />}
      <MembershipSection />
      <Section title={t('settings.device')}>
        <ListGroup>
          <VoiceLanguageRow />
          <SharedDeviceRow />
          <ReplayTourRow />
        </ListGroup>
      </Section>
      <SignOutButton />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
