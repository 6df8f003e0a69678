import { useTranslation } from 'react-i18next';
import type { AccessSettings } from '../../domain/settings';
import type { IconName } from '../Icon';
import { SwitchRow } from '../settings/SwitchRow';

const ICONS = {
  finishesSpeakingFirst: 'account-voice',
  vibratesOnPress: 'vibrate',
  speaksScanPreview: 'ear-hearing',
  stacksTwoButtons: 'view-agenda-outline',
  hasWideGap: 'arrow-expand-horizontal',
  keepsHighlight: 'square-rounded-outline',
} satisfies Partial<Record<keyof AccessSettings, IconName>>;

interface AccessSwitchRowProps {
  name: keyof typeof ICONS;
  settings: AccessSettings;
  onChange(changes: Partial<AccessSettings>): void;
}

export function AccessSwitchRow({
  name,
  settings,
  onChange,
}: AccessSwitchRowProps) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon={ICONS[name]}
      tone="access"
      label={t(`access.switches.${name}.label`)}
      hint={t(`access.switches.${name}.hint`)}
      isOn={settings[name]}
      onChange={isOn => onChange({ [name]: isOn })}
    />
  );
}
