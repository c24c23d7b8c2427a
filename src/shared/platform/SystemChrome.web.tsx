import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useColors, useScheme} from '@/shared/theme/useColors';

export function SystemChrome(): ReactNode {
  const {language} = useTranslation().i18n;
  const {brand} = useColors();
  const scheme = useScheme();
  useEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
  }, [language, scheme]);
  return <meta name="theme-color" content={brand} />;
}
