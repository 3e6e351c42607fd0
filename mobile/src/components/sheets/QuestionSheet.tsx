import { type Question, useSheets } from '@/context/SheetContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/locales';
import { AppText } from '../ui/AppText';
import { SheetFrame } from './SheetFrame';

export function QuestionSheet({
  title,
  message,
  fields,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isHarmless,
  onConfirm,
  alternative,
}: Question) {
  const { closeThen, dismiss } = useSheets();
  useAnnouncement(`${title} ${message}`);
  return (
    <SheetFrame
      title={title}
      cancel={{ label: cancelLabel, onPress: dismiss }}
      alternative={alternative && { ...alternative, onPress: closeThen(alternative.onPress) }}
      confirm={{ label: confirmLabel, onPress: closeThen(onConfirm), destructive: !isHarmless }}
    >
      <AppText tone="grey" role="alert">
        {message}
      </AppText>
      {fields}
    </SheetFrame>
  );
}
