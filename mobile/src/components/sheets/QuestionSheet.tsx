import { type Question, useSheets } from '../../context/SheetContext';
import { t } from '../../locales';
import { AppText } from '../ui/AppText';
import { SheetFrame } from './SheetFrame';

export function QuestionSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
}: Question) {
  const { closeThen, dismiss } = useSheets();
  return (
    <SheetFrame
      title={title}
      cancel={{ label: cancelLabel, onPress: dismiss }}
      confirm={{ label: confirmLabel, onPress: closeThen(onConfirm), destructive: true }}
    >
      <AppText tone="grey">{message}</AppText>
    </SheetFrame>
  );
}
