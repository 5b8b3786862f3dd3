import { Formik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormSubmit } from '@/components/form/FormSubmit';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/sheet/Sheet';
import { IconButton } from '@/components/ui/IconButton';

interface AddNameButtonProps {
  addedNames: string[];
  onAdd: (name: string) => void;
}

export function AddNameButton({ addedNames, onAdd }: AddNameButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const validationSchema = object({
    name: string()
      .trim()
      .required(t('roll.addName.required'))
      .notOneOf(addedNames, t('roll.addName.duplicate')),
  });

  function handleSubmit({ name }: { name: string }) {
    onAdd(name.trim());
    setIsOpen(false);
  }

  return (
    <>
      <IconButton
        icon="account-plus-outline"
        accessibilityLabel={t('roll.addName.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('roll.addName.title')}
        subtitle={t('roll.addName.subtitle')}
      >
        <Formik
          initialValues={{ name: '' }}
          validationSchema={validationSchema}
          onSubmit={handleSubmit}
        >
          <>
            <TextField
              name="name"
              label={t('roll.addName.label')}
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={100}
            />
            <FormSubmit label={t('roll.addName.submit')} />
          </>
        </Formik>
      </Sheet>
    </>
  );
}
