import type { MemberRole } from '../../../domain/access/grants';
import { SHARE_ROLES } from '../../../domain/records/tables/shares';
import type { ShareTarget } from '../../../domain/sharing/invitation';
import { useTranslation } from '../../text/use-translation';
import { ChipGroup } from '../../ui/chip';
import { FieldFrame } from '../../ui/form/field-frame';

interface RolePickerProps {
  target: ShareTarget;
  value: MemberRole;
  onChange(role: MemberRole): void;
}

export function RolePicker({ target, value, onChange }: RolePickerProps) {
  const { t } = useTranslation();
  const choices = SHARE_ROLES.map((role) => ({ value: role, label: t(`sharing.roles.${role}`) }));
  return (
    <FieldFrame label={t('sharing.role')} hint={t(`sharing.${target.table}.${value}`)}>
      <ChipGroup label={t('sharing.role')} choices={choices} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
