import { useFormikContext } from 'formik';

import { Button, type ButtonProps } from '@/components/ui/Button';

type FormSubmitProps = Omit<ButtonProps, 'onPress'>;

export function FormSubmit(props: FormSubmitProps) {
  const { handleSubmit, isSubmitting } = useFormikContext();

  return <Button loading={isSubmitting} onPress={handleSubmit} {...props} />;
}
