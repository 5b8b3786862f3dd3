import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildPickerSheet } from '@/components/sheet/family/ChildPickerSheet';
import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ActionController } from '@/hooks/useActionController';
import { describeChild } from '@/utils/families/directory';
import type { ChildProfile } from '@/utils/families/types';
import { formatNameList } from '@/utils/format';

interface ChildFieldProps {
  controller: ActionController;
  selectedChildren: readonly ChildProfile[];
  allowsMultiple?: boolean;
  /** Updates the action and the form's `childIds`. */
  onChange: (childIds: string[]) => void;
}

export function ChildField({
  controller,
  selectedChildren,
  allowsMultiple,
  onChange,
}: ChildFieldProps) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }] = useField<string[]>('childIds');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const prompt = t(allowsMultiple ? 'sends.picker.children' : 'sends.picker.child');
  const isInvalid = touched && Boolean(error);

  function getRowContent() {
    const [first] = selectedChildren;
    if (!first) {
      return {
        leading: <IconTile icon="account-plus-outline" tone={isInvalid ? 'danger' : 'primary'} />,
        title: prompt,
        subtitle: isInvalid && (
          <Text role="alert" variant="caption" color="danger">
            {error}
          </Text>
        ),
      };
    }
    if (selectedChildren.length === 1) {
      return {
        leading: <Avatar name={first.name} />,
        title: first.name,
        subtitle: describeChild(first),
      };
    }
    return {
      leading: <IconTile icon="account-group-outline" tone="primary" />,
      title: t('common.childCount', { count: selectedChildren.length }),
      subtitle: formatNameList(selectedChildren.map(({ firstName }) => firstName)),
    };
  }

  function handlePickerClose(childIds: string[]) {
    setIsPickerOpen(false);
    if (childIds !== value) onChange(childIds);
  }

  return (
    <>
      <ListGroup tone={isInvalid ? 'danger' : undefined}>
        <ListRow
          {...getRowContent()}
          disabled={controller.isBusy}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListGroup>
      {isPickerOpen && (
        <ChildPickerSheet
          title={prompt}
          centreId={controller.action.centre.id}
          initialIds={value}
          allowsMultiple={allowsMultiple}
          onClose={handlePickerClose}
        />
      )}
    </>
  );
}
