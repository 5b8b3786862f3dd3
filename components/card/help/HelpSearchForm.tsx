import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';

interface HelpSearchFormProps {
  onSearch: (question: string) => void;
}

export function HelpSearchForm({ onSearch }: HelpSearchFormProps) {
  const { t } = useTranslation();
  const form = useFormik({
    initialValues: { question: '' },
    onSubmit: ({ question }) => {
      Keyboard.dismiss();
      onSearch(question.trim());
    },
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="question"
        label={t('help.question')}
        placeholder={t('help.placeholder')}
        maxLength={500}
        returnKeyType="search"
        onSubmitEditing={form.submitForm}
        trailing={
          <View style={styles.submit}>
            <IconButton
              icon="magnify"
              variant="primary"
              accessibilityLabel={t('help.search')}
              onPress={form.submitForm}
            />
          </View>
        }
      />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  submit: { marginRight: -spacing.md },
});
