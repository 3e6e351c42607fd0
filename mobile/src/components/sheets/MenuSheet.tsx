import { PALETTE } from '@room-based-chore/core';
import { useSheets } from '@/context/SheetContext';
import { t } from '@/locales';
import { Row } from '../settings/Row';
import { RowGroup } from '../settings/RowGroup';
import type { IconName } from '../ui/Icon';
import { Remark } from '../ui/Remark';
import { Tappable } from '../ui/Tappable';
import { type SheetAction, SheetFrame } from './SheetFrame';

export type MenuAction = SheetAction & {
  icon: IconName;
  /** For a label that another may share. */
  id?: string;
};

interface Props {
  title: string;
  note?: string | false;
  actions: MenuAction[];
  closeLabel?: string;
}

export function MenuSheet({ title, note, actions, closeLabel = t('common.cancel') }: Props) {
  const { close } = useSheets();
  return (
    <SheetFrame title={title} cancel={{ label: closeLabel, onPress: close }}>
      <Remark text={note} />
      <RowGroup>
        {actions.map(({ id, icon, label, detail, destructive, ...control }) => (
          <Tappable key={id ?? label} aria-label={detail ? `${label}, ${detail}` : label} {...control}>
            <Row
              icon={icon}
              color={destructive ? PALETTE.red : PALETTE.green}
              label={label}
              hint={detail}
              destructive={destructive}
            />
          </Tappable>
        ))}
      </RowGroup>
    </SheetFrame>
  );
}
