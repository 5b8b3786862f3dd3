import { applyChanges } from '@/utils/actions/recordGroups';

import { CandidateOptions } from './CandidateOptions';
import type { RecordItemProps } from './types';

interface CandidateListProps extends RecordItemProps {
  field: 'childId' | 'staffId';
}

export function CandidateList({ item, editor, field }: CandidateListProps) {
  if (item.candidates.length === 0 || editor.isFinal) return null;

  return (
    <CandidateOptions
      candidates={item.candidates}
      selectedId={item.subject?.id}
      disabled={editor.isLocked}
      onSelect={(id) => editor.updateItems(applyChanges([item], { [field]: id }))}
    />
  );
}
