import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useSendRequest } from '@/hooks/useSendRequest';
import { appearancesByTool } from '@/utils/chat/toolAppearance';
import type { Suggestion } from '@/utils/chat/types';

interface SuggestionChipsProps {
  suggestions: Suggestion[];
  wrap?: boolean;
}

export function SuggestionChips({ suggestions, wrap }: SuggestionChipsProps) {
  const { sendRequest, canSend } = useSendRequest();

  if (suggestions.length === 0) return null;
  return (
    <ChipRow wrap={wrap}>
      {suggestions.map(({ label, text, tool, centreId }) => (
        <Chip
          key={label}
          label={label}
          icon={appearancesByTool[tool].icon}
          disabled={!canSend}
          onPress={() => sendRequest(text, centreId ?? undefined)}
        />
      ))}
    </ChipRow>
  );
}
