import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';

/** A line of small print, or nothing. An error is also spoken. */
export function Remark({ text, isError = false }: { text: string | false | undefined; isError?: boolean }) {
  useAnnouncement(isError && text);
  return text ? (
    <AppText variant="caption" tone={isError ? 'late' : 'grey'} role={isError ? 'alert' : undefined}>
      {text}
    </AppText>
  ) : null;
}
