import { useFormikContext } from 'formik';

import type { ActionController } from '@/hooks/useActionController';
import type { IncidentContent } from '@/utils/sends/content';

import { ChildField } from './ChildField';

interface IncidentChildFieldProps {
  controller: ActionController;
  content: IncidentContent;
}

export function IncidentChildField({ controller, content }: IncidentChildFieldProps) {
  const { setFieldValue } = useFormikContext();

  function changeChild(childIds: string[]) {
    void controller.updateAction(
      { ...content.arguments, childId: childIds[0] },
      () => void setFieldValue('childIds', childIds),
    );
  }

  return (
    <ChildField
      controller={controller}
      selectedChildren={content.child ? [content.child] : []}
      onChange={changeChild}
    />
  );
}
