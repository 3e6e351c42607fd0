import { useSheets } from '../../context/SheetContext';
import { t } from '../../locales';
import { Button } from '../ui/Button';
import { Remark } from '../ui/Remark';
import { type SheetAction, SheetFrame } from './SheetFrame';

interface Props {
  title: string;
  note?: string | false;
  actions: SheetAction[];
}

export function MenuSheet({ title, note, actions }: Props) {
  const { close } = useSheets();
  return (
    <SheetFrame title={title} cancel={{ label: t('common.cancel'), onPress: close }}>
      <Remark text={note} />
      {actions.map((action) => (
        <Button key={action.label} {...action} kind="soft" />
      ))}
    </SheetFrame>
  );
}
