import type { Tone } from '@/constants/theme';

import { Callout } from './Callout';

interface NoteListProps {
  notes: readonly { code: string; tone: Tone; title: string; text: string }[];
}

export function NoteList({ notes }: NoteListProps) {
  return notes.map(({ code, tone, title, text }) => (
    <Callout
      key={`${code}:${title}:${text}`}
      tone={tone}
      title={title}
      text={text}
      icon={code === 'health_alert' ? 'medical-bag' : undefined}
    />
  ));
}
