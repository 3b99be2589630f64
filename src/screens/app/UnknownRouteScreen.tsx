import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '../../components/NotFoundScreen';

export function UnknownRouteScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <NotFoundScreen
      title={t('common.unknownRoute.title')}
      message={t('common.unknownRoute.message')}
    />
  );
}
