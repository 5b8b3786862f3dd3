import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/sheet/OptionSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { VOICE_LANGUAGES } from '@/constants/voiceLanguages';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { selectVoiceLanguage, voiceLanguageSelected } from '@/redux/preferencesSlice';

export function VoiceLanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectVoiceLanguage);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={t('settings.voiceLanguage')}
        subtitle={t(`settings.voiceLanguages.${language}`)}
        leading={<IconTile icon="microphone-outline" tone="info" />}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.voiceLanguage')}
        options={VOICE_LANGUAGES.map((value) => ({
          value,
          label: t(`settings.voiceLanguages.${value}`),
        }))}
        selectedValue={language}
        onSelect={(value) => dispatch(voiceLanguageSelected(value))}
      />
    </>
  );
}
