import { useState } from 'react';
import { IconButton } from './button';
import type { Glyph } from './icon';
import { ActionSheet, type SheetAction } from './sheet';

/** An icon button that opens `actions` in a sheet titled `label`. */
export function MenuButton({ label, icon, actions }: { label: string; icon: Glyph; actions: SheetAction[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label={label} icon={icon} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet title={label} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
