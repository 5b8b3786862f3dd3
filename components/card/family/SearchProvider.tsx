import { Formik, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

interface SearchProviderProps {
  children: ReactNode;
}

const initialValues = { search: '' };

/** Holds the text of a `NameSearchField` for the lists beside it. */
export function SearchProvider({ children }: SearchProviderProps) {
  return (
    <Formik initialValues={initialValues} onSubmit={() => Keyboard.dismiss()}>
      <>{children}</>
    </Formik>
  );
}

export function useSearch() {
  const { values, resetForm } = useFormikContext<typeof initialValues>();
  return { search: values.search, clearSearch: () => resetForm() };
}
