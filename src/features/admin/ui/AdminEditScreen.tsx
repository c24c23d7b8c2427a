import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteParams} from '@/shared/navigation/routes';
import {useTitle} from '../model/useTitle';
import {CustomerForm, TrailerForm, VehicleForm} from './fleetForms';
import {UserForm} from './UserForm';

const forms = {
  vehicles: VehicleForm,
  trailers: TrailerForm,
  customers: CustomerForm,
  users: UserForm,
};

export function AdminEditScreen(): ReactNode {
  const {t} = useTranslation();
  const {table, id} = useRouteParams<'AdminEdit'>();
  useTitle(t(`admin.${table}.${id ? 'single' : 'add'}`));
  const Form = forms[table];
  return <Form id={id} />;
}
