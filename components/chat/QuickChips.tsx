import { useChatHistory } from '@/hooks/useChatHistory';
import { useHasOpenCard } from '@/hooks/useHasOpenCard';
import type { Suggestion } from '@/utils/chat/types';

import { SuggestionChips } from './SuggestionChips';

interface QuickChipsProps {
  chips: Suggestion[];
}

/** Hidden while the latest reply has a card to confirm or chips of its own. */
export function QuickChips({ chips }: QuickChipsProps) {
  const hasOpenCard = useHasOpenCard();
  const hasSuggestions = Boolean(useChatHistory().messages.at(0)?.suggestions.length);

  return hasOpenCard || hasSuggestions ? null : <SuggestionChips suggestions={chips} />;
}
