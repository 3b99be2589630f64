import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { ReportProblem } from '../../components/ReportProblem';
import { Screen, ScrollingContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useOcrScriptOptions } from '../../hooks/useOcrScriptOptions';
import { useScreenNavigation } from '../../hooks/useScreenNavigation';
import { useAdapters } from '../../hooks/useStores';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { APPEARANCES, LANGUAGES, PAPER_SIZES, SCAN_QUALITIES } from '../../model/settings';
import { AutoClearSetting } from './AutoClearSetting';
import { OptionSetting } from './OptionSetting';
import { PortSetting } from './PortSetting';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useAdapters();
  const { openScreen } = useScreenNavigation();
  const scriptOptions = useOcrScriptOptions();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScrollingContent>
        <SectionLabel>{t('settings.sections.scanning')}</SectionLabel>
        <OptionSetting
          name="ocrScript"
          icon="language-outline"
          title={t('settings.ocrScript.title')}
          message={t('settings.appliesToNewScans')}
          options={scriptOptions}
        />
        <OptionSetting
          name="scanQuality"
          icon="camera-outline"
          title={t('settings.scanQuality.title')}
          message={t('settings.appliesToNewScans')}
          options={SCAN_QUALITIES.map((value) => ({
            value,
            label: t(`settings.scanQuality.${value}.label`),
            hint: t(`settings.scanQuality.${value}.hint`),
          }))}
        />
        <OptionSetting
          name="paperSize"
          icon="document-outline"
          title={t('settings.paperSize.title')}
          message={t('settings.appliesToNewScans')}
          options={PAPER_SIZES.map((value) => ({
            value,
            label: t(`settings.paperSize.${value}.label`),
            hint: t(`settings.paperSize.${value}.hint`),
          }))}
        />

        <SectionLabel>{t('settings.sections.sharing')}</SectionLabel>
        <PortSetting />
        <AutoClearSetting />

        <SectionLabel>{t('settings.sections.app')}</SectionLabel>
        <OptionSetting
          name="appearance"
          icon="moon-outline"
          title={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
        />
        <OptionSetting
          name="language"
          icon="globe-outline"
          title={t('settings.language.title')}
          options={[
            { value: 'system', label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
        />
        <ReportProblem
          renderTrigger={(label, onPress) => (
            <ListRow icon="mail-outline" title={label} onPress={onPress} />
          )}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          value={deviceInfo.appVersion}
          onPress={() => openScreen('/about')}
        />
      </ScrollingContent>
    </Screen>
  );
}
