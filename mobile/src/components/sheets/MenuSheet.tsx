import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { Button } from '../ui/Button';
import { Remark } from '../ui/Remark';
import { type SheetAction, SheetFrame } from './SheetFrame';

interface Props {
  title: string;
  note?: string | false;
  actions: SheetAction[];
  closeLabel?: string;
}

export function MenuSheet({ title, note, actions, closeLabel = t('common.cancel') }: Props) {
  const { close } = useSheets();
  return (
    <SheetFrame title={title} cancel={{ label: closeLabel, onPress: close }}>
      <Remark text={note} />
      {actions.map((action) => (
        <Button key={action.label} {...action} kind="soft" />
      ))}
    </SheetFrame>
  );
}
