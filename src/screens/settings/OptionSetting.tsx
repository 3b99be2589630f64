import { useState, type ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionDialog, type Option } from '../../components/overlays/OptionDialog';
import { useSaveChange } from '../../hooks/useSnackbar';
import { useSetting, useSettingsStore } from '../../hooks/useStores';
import type { Settings } from '../../model/settings';

interface Props<Name extends keyof Settings> {
  name: Name;
  icon: IconName;
  title: string;
  message?: string;
  options: Option<Settings[Name]>[];
}

export function OptionSetting<Name extends keyof Settings>({
  name,
  icon,
  ...dialogProps
}: Props<Name>): ReactNode {
  const saveChange = useSaveChange();
  const selectedValue = useSetting(name);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedOption = dialogProps.options.find(({ value }) => value === selectedValue);

  return (
    <>
      <ListRow
        icon={icon}
        title={dialogProps.title}
        value={selectedOption?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionDialog
          {...dialogProps}
          selectedValue={selectedValue}
          onSelect={(value) => saveChange(updateSettings({ [name]: value }))}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
