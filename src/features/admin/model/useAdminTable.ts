import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useAppNavigation,
  useRouteParams,
  type AdminTable,
} from '@/shared/navigation/routes';

/** The table that the screen is about. It also becomes the header's title. */
export function useAdminTable(): AdminTable {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {table} = useRouteParams<'AdminList' | 'AdminEdit'>();
  const title = t(`admin.${table}.title`);
  useLayoutEffect(() => navigation.setOptions({title}), [navigation, title]);
  return table;
}
